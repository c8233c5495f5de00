import { cp } from "node:fs/promises";
import { join } from "node:path";

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from "expo/config-plugins";

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(join(projectRoot, "plugins/backupRules"), join(platformProjectRoot, "app/src/main/res/xml"), {
        recursive: true,
      });
      return modConfig;
    },
  ]);

/** Replaces expo-secure-store's Android backup rules, which leave out AsyncStorage's database. */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });

export default withBackupRules;
