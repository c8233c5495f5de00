import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const TRANSPORT_PACKAGE = "com.google.android.datatransport.runtime";
const SERVICE_NAMES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const RECEIVER_NAMES = [
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

interface ManifestComponent {
  $: { "android:name": string };
}

/** Replaces existing entries for `names`, so that a repeated prebuild adds no duplicates. */
function addRemovalMarkers(components: ManifestComponent[], names: string[]): ManifestComponent[] {
  return [
    ...components.filter((component) => !names.includes(component.$["android:name"])),
    ...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
  ];
}

/**
 * expo-camera scans with ML Kit on Android, which uploads usage metrics to Google and has no opt-out.
 * This removes the uploader's components from the merged manifest.
 */
const withoutMlKitUploader: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = addRemovalMarkers(application.service ?? [], SERVICE_NAMES);
    application.receiver = addRemovalMarkers(application.receiver ?? [], RECEIVER_NAMES);
    return modConfig;
  });

export default withoutMlKitUploader;
