import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
  $: { domain, path: '.' },
}));

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: `${modConfig.modRequest.platformProjectRoot}/app/src/main/res/xml/${RESOURCE_NAME}.xml`,
        xml: {
          'data-extraction-rules': {
            'cloud-backup': { exclude: EXCLUSIONS },
            'device-transfer': { exclude: EXCLUSIONS },
          },
        },
      });
      return modConfig;
    },
  ]);

/**
 * From Android 12, `allowBackup: false` does not disable device-to-device transfer, which would copy the
 * unencrypted product names in scheduled notifications.
 */
const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

export default withoutDeviceTransfer;
