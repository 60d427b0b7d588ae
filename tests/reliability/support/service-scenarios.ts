import { fireEvent, screen } from '@testing-library/react-native';
import { saveProfile } from '../../../src/commands/save-profile';
import { updateBackupState } from '../../../src/commands/update-backup-state';
import { commonStrings } from '../../../src/i18n/common';
import { expenseExportStrings } from '../../../src/i18n/expenses';
import { navigationStrings } from '../../../src/i18n/navigation';
import { premiumStrings } from '../../../src/i18n/premium';
import { privacyStrings } from '../../../src/i18n/privacy';
import { shoppingListStrings } from '../../../src/i18n/shopping-list';
import { transferStrings } from '../../../src/i18n/transfer';
import { voiceStrings } from '../../../src/i18n/voice';
import { recordExpense } from '../../support/expense-builders';
import { buildProfile, logCustomFood } from '../../support/food-log-builders';
import { grantPremium } from '../../support/premium';
import { addTypedItems } from '../../support/shopping-builders';
import { stockProduct } from '../../support/stock-builders';
import { writeBackup, writeHome } from '../../support/transfer';
import { CAMERA_SCENARIOS } from './camera-scenarios';
import { BARCODE, addSubscription, type ServiceScenario, type TestApp } from './service-scenario';
import { STARTUP_SCENARIOS } from './startup-scenarios';

const TASK_FAILED = transferStrings.failures.unknown.title;

const addListItem = ({ home }: TestApp) => addTypedItems(home, 'süt');
const saveRecoveryCode = ({ home }: TestApp) => home.run(updateBackupState, { recoveryCode: '0'.repeat(26) });
function measureCharts(): void {
  for (const chart of screen.getAllByRole('img'))
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
}

async function pickOwnBackup({ services, home }: TestApp): Promise<void> {
  const { code, bytes } = await writeBackup(home);
  home.run(updateBackupState, { recoveryCode: code });
  services.fileStorage.setPickedFile({ name: 'a.kiler', bytes });
}

const LIST_SCENARIOS: ServiceScenario[] = [
  {
    url: '/shopping-list',
    members: ['sharing.shareText'],
    prepareApp: addListItem,
    steps: ['Listeyi paylaş'],
    expectedButton: 'Listeyi paylaş',
    expectedText: shoppingListStrings.shareFailed,
  },
  ...['/shopping-list', '/add-by-name'].map((url) => ({
    url,
    members: [
      'speechRecognizer.getModelStatus',
      'speechRecognizer.requestPermission',
      'speechRecognizer.startListening',
    ],
    steps: ['Sesle ekle'],
    expectedButton: 'Sesle ekle',
    expectedText: voiceStrings.failed,
  })),
  {
    url: '/shopping-list',
    members: ['speechRecognizer.downloadModel'],
    prepareApp: ({ services }) => services.speechRecognizer.modelStatus.set('downloadable'),
    steps: ['Sesle ekle', 'İndir'],
    expectedButton: 'Sesle ekle',
    expectedText: voiceStrings.downloadResults.failed,
  },
];

const REPORT_SCENARIOS: ServiceScenario[] = [
  {
    url: '/expenses',
    members: ['chartSurface.Chart'],
    prepareApp: ({ home }) => recordExpense(home),
    steps: [measureCharts],
    expectedButton: 'Fiş tara',
  },
  {
    url: '/health',
    members: ['chartSurface.Chart', 'datePicker.Calendar'],
    failsTogether: true,
    async prepareApp({ services, home }) {
      await grantPremium(services);
      home.run(saveProfile, buildProfile());
      logCustomFood(home, 'Simit', { kcal: 400 });
    },
    steps: [measureCharts, 'Takvimden gün seç'],
    expectedButton: 'Takvimden gün seç',
  },
  {
    url: '/expenses',
    members: ['fileStorage.writeExport', 'sharing.shareFile'],
    prepareApp: ({ home }) => recordExpense(home),
    steps: ['Excel için dışa aktar', 'Ocak 2027'],
    expectedButton: 'Fiş tara',
    expectedText: expenseExportStrings.failed,
  },
];

const TRANSFER_SCENARIOS: ServiceScenario[] = [
  ...[
    { url: '/backup', prepareApp: saveRecoveryCode, steps: ['Yedek al'], expectedButton: 'Yedek al' },
    {
      url: '/share-home',
      prepareApp: addSubscription,
      steps: [/^Dosyayla gönder/],
      expectedButton: /^Dosyayla gönder/,
    },
  ].map((scenario) => ({
    ...scenario,
    members: ['crypto.sealBytes', 'fileStorage.writeExport', 'sharing.shareFile'],
    expectedText: TASK_FAILED,
  })),
  {
    url: '/backup',
    members: ['fileStorage.pickFile', 'crypto.calculateSha256', 'crypto.openSealedBytes'],
    prepareApp: pickOwnBackup,
    steps: [/^Yedekten geri yükle/],
    expectedButton: 'Yedek al',
    expectedText: TASK_FAILED,
  },
  {
    url: '/join-home',
    members: ['fileStorage.pickFile', 'crypto.openSealedBytes'],
    async prepareApp({ services, home }) {
      await grantPremium(services);
      services.fileStorage.setPickedFile({ name: 'a.kiler', bytes: (await writeHome(home)).bytes });
    },
    steps: ['Dosyadan al'],
    expectedButton: 'Karekodu okut',
    expectedText: TASK_FAILED,
  },
  {
    url: '/invite',
    members: ['crypto.sealBytes'],
    prepareApp: addSubscription,
    expectedButton: 'Yeniden dene',
    expectedText: TASK_FAILED,
  },
  {
    url: '/receive-qr',
    members: ['crypto.sealBytes'],
    prepareApp: addSubscription,
    expectedButton: 'Yeniden dene',
    expectedText: navigationStrings.renderError.title,
  },
  {
    url: '/backup',
    members: ['sharing.shareText'],
    steps: ['Yedek al', 'Başka uygulamaya kaydet'],
    expectedButton: 'Kodu sakladım',
    expectedText: TASK_FAILED,
  },
  {
    url: '/send-qr',
    members: ['wakeLock.acquireLock'],
    prepareApp: addSubscription,
    expectedButton: 'Feneri aç',
  },
];

const { notices } = premiumStrings;

const SETTINGS_SCENARIOS: ServiceScenario[] = [
  {
    url: '/reminder-settings',
    members: ['notificationScheduler.requestPermission'],
    prepareApp: ({ services }) => services.notificationScheduler.setPermission('undetermined'),
    steps: ['Bildirimlere izin ver'],
    expectedButton: 'Kaydet',
    expectedText: commonStrings.openSystemSettings,
  },
  ...[
    { members: ['entitlements.getOffer'], expectedText: premiumStrings.priceUnavailable },
    {
      members: ['entitlements.purchaseSubscription'],
      steps: [/^Abone ol/],
      expectedText: notices.unreachable.title,
    },
    {
      members: ['entitlements.restorePurchases'],
      steps: [premiumStrings.restore],
      expectedText: notices.unreachable.title,
    },
    {
      members: ['secretStore.setSecret'],
      steps: [premiumStrings.startTrial],
      expectedText: notices.trialFailed.title,
    },
    {
      members: ['entitlements.openSubscriptionSettings'],
      prepareApp: addSubscription,
      steps: [premiumStrings.manage],
      expectedText: notices.unreachable.title,
    },
  ].map((scenario) => ({ ...scenario, url: '/paywall', expectedButton: 'Kapat' })),
  {
    url: '/privacy',
    members: ['adBanner.isPrivacyOptionsRequired'],
    expectedButton: 'Geri',
    expectedText: privacyStrings.outgoingTitle,
  },
  {
    url: '/privacy',
    members: ['adBanner.showPrivacyOptions'],
    prepareApp: ({ services }) => services.adBanner.requiresPrivacyOptions.set(true),
    steps: [privacyStrings.adOptions],
    expectedButton: 'Geri',
    expectedText: privacyStrings.adOptionsFailed,
  },
  {
    url: '/',
    members: ['productDatabase.contributeProduct'],
    prepareApp: ({ home }) =>
      stockProduct(home, {
        product: { kind: 'barcode', barcode: BARCODE },
        correction: { name: 'Kefir' },
        isContributed: true,
      }),
    expectedButton: /^Kefir, 1 L/,
  },
];

export const SERVICE_SCENARIOS = [
  ...STARTUP_SCENARIOS,
  ...CAMERA_SCENARIOS,
  ...LIST_SCENARIOS,
  ...REPORT_SCENARIOS,
  ...TRANSFER_SCENARIOS,
  ...SETTINGS_SCENARIOS,
];
