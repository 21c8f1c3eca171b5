import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

/** Since Android 12, `allowBackup: false` does not stop a device transfer. */
const withDataExtractionRules: ConfigPlugin = (config) => {
  const configWithResource = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        join(projectRoot, 'plugins/data-extraction-rules.xml'),
        join(
          platformProjectRoot,
          'app/src/main/res/xml/data_extraction_rules.xml'
        )
      );
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithResource, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults
    );
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};

export default withDataExtractionRules;
