import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** Raises AsyncStorage's database limit on Android, which defaults to 6 MB. 20,000 plantings take about 12 MB. */
const withAsyncStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
