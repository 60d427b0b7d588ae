import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Services } from '../services/services';
import { createAdBanner } from './ad-banner';
import { camera } from './camera';
import { chartSurface } from './chart/chart-surface';
import { clock } from './clock';
import { crypto } from './crypto';
import { createDatabase } from './database/database';
import { datePicker } from './date-picker';
import { createEntitlements } from './entitlements/entitlements';
import { fileStorage } from './file-storage';
import { haptics } from './haptics';
import { createKeyValueStore } from './key-value-store';
import { createNetworkMonitor } from './network-monitor';
import { createNotificationScheduler } from './notification-scheduler';
import { createOpenFoodFactsDatabase } from './open-food-facts/open-food-facts-database';
import type { PublisherSettings } from './publisher-settings';
import { secretStore } from './secret-store';
import { sharing } from './sharing';
import { speechRecognizer } from './speech-recognizer';
import { textRecognizer } from './text-recognizer';
import { createWakeLock } from './wake-lock';

type AppConfig = { appName: string; appVersion: string; settings: PublisherSettings };

function readAppConfig(): AppConfig {
  const config = Constants.expoConfig;
  if (!config?.version || !config.extra?.publisherSettings) {
    throw new Error('The embedded app config lacks version or extra.publisherSettings');
  }
  return { appName: config.name, appVersion: config.version, settings: config.extra.publisherSettings };
}

function createProductDatabase({ appName, appVersion, settings }: AppConfig) {
  const {
    CONTACT_EMAIL: contactEmail,
    OPEN_FOOD_FACTS_USER_ID: userId,
    OPEN_FOOD_FACTS_PASSWORD: password,
  } = settings;
  return createOpenFoodFactsDatabase({
    baseUrl: 'https://world.openfoodfacts.org',
    userAgent: `${appName}/${appVersion} (${contactEmail ?? 'development build'})`,
    appName,
    appVersion,
    account: userId && password ? { userId, password } : undefined,
  });
}

/** Call it once per launch: it also deletes the temporary files that the previous launch left. */
export function createNativeServices(): Services {
  const config = readAppConfig();
  const { settings } = config;
  const networkMonitor = createNetworkMonitor();
  fileStorage.deleteTemporaryFiles();

  return {
    adBanner: createAdBanner(
      Platform.OS === 'ios' ? settings.ADMOB_IOS_BANNER_ID : settings.ADMOB_ANDROID_BANNER_ID,
    ),
    appInfo: { version: config.appVersion, contactEmail: settings.CONTACT_EMAIL ?? null },
    camera,
    chartSurface,
    clock,
    crypto,
    database: createDatabase(secretStore, crypto),
    datePicker,
    entitlements: createEntitlements(
      { applicationId: settings.APPLICATION_ID, subscriptionId: settings.SUBSCRIPTION_ID },
      networkMonitor,
    ),
    fileStorage,
    haptics,
    keyValueStore: createKeyValueStore(secretStore, crypto),
    networkMonitor,
    notificationScheduler: createNotificationScheduler(),
    productDatabase: createProductDatabase(config),
    secretStore,
    sharing,
    speechRecognizer,
    textRecognizer,
    wakeLock: createWakeLock(),
  };
}
