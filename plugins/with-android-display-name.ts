import { AndroidConfig, type ConfigPlugin, withStringsXml } from 'expo/config-plugins';

const withAndroidDisplayName: ConfigPlugin<string> = (config, displayName) =>
  withStringsXml(config, (modConfig) => {
    const item = AndroidConfig.Resources.buildResourceItem({ name: 'app_name', value: displayName });
    modConfig.modResults = AndroidConfig.Strings.setStringItem([item], modConfig.modResults);
    return modConfig;
  });

export default withAndroidDisplayName;
