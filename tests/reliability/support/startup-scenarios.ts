import { commonStrings } from '../../../src/i18n/common';
import { startupStrings } from '../../../src/i18n/startup';
import { eraseAllData } from '../../support/settings-actions';
import { stockProduct } from '../../support/stock-builders';
import type { ServiceScenario } from './service-scenario';

export const STARTUP_SCENARIOS: ServiceScenario[] = [
  {
    url: '/',
    members: [
      'clock.subscribe',
      'entitlements.checkSubscription',
      'entitlements.subscribe',
      'keyValueStore.open',
      'keyValueStore.getString',
      'keyValueStore.setString',
      'keyValueStore.listKeys',
      'networkMonitor.isOnline',
      'networkMonitor.subscribe',
      'notificationScheduler.requestPermission',
      'notificationScheduler.replaceNotifications',
      'notificationScheduler.subscribeToTaps',
      'secretStore.getSecret',
    ],
    failsTogether: true,
    prepareApp({ services, home }) {
      stockProduct(home, { expiry: { date: '2027-01-20', kind: 'useBy' } });
      services.notificationScheduler.setPermission('undetermined');
    },
    expectedButton: /^Süt, 1 L/,
  },
  {
    url: '/',
    members: ['adBanner.Banner', 'keyValueStore.remove', 'notificationScheduler.getPermission'],
    failsTogether: true,
    prepareApp({ services, home }) {
      stockProduct(home);
      // An expired entry of the lookup cache, which is removed at launch.
      services.keyValueStore.setString('tanstack-query-a', '{"state":{}}');
    },
    expectedButton: /^Süt, 1 L/,
  },
  {
    url: '/',
    members: ['database.open', 'crypto.getRandomBytes'],
    expectedButton: 'Yeniden dene',
    expectedText: startupStrings.recoveryTitle,
  },
  {
    url: '/',
    members: ['database.archive'],
    prepareApp: ({ services }) => services.database.setOpenFailure('unreadable'),
    steps: ['Boş bir kilerle başla', 'Boş kilerle başla'],
    expectedButton: 'Yeniden dene',
    expectedText: commonStrings.saveFailed,
  },
  {
    url: '/settings',
    members: [
      'database.archive',
      'database.deleteArchives',
      'keyValueStore.clear',
      'fileStorage.deleteTemporaryFiles',
    ],
    steps: [eraseAllData],
    expectedButton: 'Yeniden dene',
    expectedText: startupStrings.erasureFailed.title,
  },
];
