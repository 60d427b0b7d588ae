import type { CameraPreviewProps } from './camera';
import type { Database } from './database';
import type { FileStorage } from './file-storage';
import {
  callIgnoringError,
  callWithFallback,
  callWithTimeout,
  subscribeIgnoringError,
  TimeoutError,
} from './guard-calls';
import { guardComponent } from './guard-component';
import type { PermissionRequester } from './permission';
import type { WritableProductDatabase } from './product-database';
import type { Services } from './services';
import type { SpeechRecognizer } from './speech-recognizer';

/** Longer than the timeouts of the adapters' own requests. */
const NETWORK_TIMEOUT_SECONDS = 60;

function reportCameraError({ onError }: CameraPreviewProps): void {
  onError();
}

function guardPermission(service: PermissionRequester): PermissionRequester {
  return {
    getPermission: () => callWithTimeout(() => service.getPermission()),
    requestPermission: async () => service.requestPermission(),
  };
}

function guardDatabase(database: Database): Database {
  return {
    open: () =>
      callWithTimeout(() => database.open()).catch((error: unknown) => {
        // The key is all that `open` awaits, and this status does not offer to replace the database.
        if (error instanceof TimeoutError) return { status: 'keyUnavailable' };
        throw error;
      }),
    archive: () => callWithTimeout(() => database.archive()),
    deleteArchives: () => callWithTimeout(() => database.deleteArchives()),
  };
}

function guardFileStorage(fileStorage: FileStorage): FileStorage {
  return {
    async writeExport(metadata, writeContent) {
      let reportStart: () => void;
      const start = new Promise<void>((resolve) => (reportStart = resolve));
      const exportedFile = fileStorage.writeExport(metadata, (writeChunk) => {
        reportStart();
        return writeContent(writeChunk);
      });
      // Only creating the file has a timeout: `writeContent` shows progress and can be cancelled.
      await callWithTimeout(() => Promise.race([start, exportedFile]));
      return exportedFile;
    },
    async pickFile() {
      const file = await fileStorage.pickFile();
      if (!file) return null;
      return {
        ...file,
        readBytes: (offset, byteCount) => callWithTimeout(() => file.readBytes(offset, byteCount)),
        close: () => callIgnoringError(() => file.close()),
      };
    },
    // Erasure reports this error.
    deleteTemporaryFiles: () => fileStorage.deleteTemporaryFiles(),
  };
}

function guardProductDatabase(productDatabase: WritableProductDatabase): WritableProductDatabase {
  return {
    isContributionAvailable: productDatabase.isContributionAvailable,
    lookUpProduct: (barcode) =>
      callWithTimeout(() => productDatabase.lookUpProduct(barcode), NETWORK_TIMEOUT_SECONDS),
    contributeProduct: (contribution) =>
      callWithTimeout(() => productDatabase.contributeProduct(contribution), NETWORK_TIMEOUT_SECONDS),
  };
}

function guardSpeechRecognizer(recognizer: SpeechRecognizer): SpeechRecognizer {
  return {
    ...guardPermission(recognizer),
    getModelStatus: () => callWithTimeout(() => recognizer.getModelStatus()),
    downloadModel: async () => recognizer.downloadModel(),
    startListening(listener) {
      const session = recognizer.startListening(listener);
      return {
        stop: () => callIgnoringError(() => session.stop()),
        cancel: () => callIgnoringError(() => session.cancel()),
      };
    },
  };
}

/**
 * Limits how a native module can fail, so that a screen has to handle only a rejection:
 * - An asynchronous call rejects and never throws. It has a timeout, unless it waits for the user.
 * - A synchronous call or a component that the app can do without has a fallback.
 */
export function guardServices(services: Services): Services {
  const { adBanner, camera, clock, crypto, entitlements, keyValueStore } = services;
  const { networkMonitor, notificationScheduler, secretStore, sharing } = services;
  return {
    adBanner: {
      Banner: guardComponent(adBanner.Banner),
      isPrivacyOptionsRequired: () => callWithTimeout(() => adBanner.isPrivacyOptionsRequired()),
      showPrivacyOptions: async () => adBanner.showPrivacyOptions(),
    },
    appInfo: services.appInfo,
    camera: {
      ...guardPermission(camera),
      BarcodeScanner: guardComponent(camera.BarcodeScanner, reportCameraError),
      QrScanner: guardComponent(camera.QrScanner, reportCameraError),
      PhotoCapture: guardComponent(camera.PhotoCapture, reportCameraError),
    },
    chartSurface: { Chart: guardComponent(services.chartSurface.Chart) },
    clock: {
      getCurrentTime: () => clock.getCurrentTime(),
      subscribe: (listener) => subscribeIgnoringError(() => clock.subscribe(listener)),
    },
    crypto: {
      getRandomBytes: (byteCount) => crypto.getRandomBytes(byteCount),
      calculateSha256: (bytes) => callWithTimeout(() => crypto.calculateSha256(bytes)),
      sealBytes: (bytes, options) => callWithTimeout(() => crypto.sealBytes(bytes, options)),
      openSealedBytes: (bytes, options) => callWithTimeout(() => crypto.openSealedBytes(bytes, options)),
    },
    database: guardDatabase(services.database),
    datePicker: { Calendar: guardComponent(services.datePicker.Calendar, ({ onDismiss }) => onDismiss()) },
    entitlements: {
      getOffer: () => callWithTimeout(() => entitlements.getOffer(), NETWORK_TIMEOUT_SECONDS),
      checkSubscription: () =>
        callWithTimeout(() => entitlements.checkSubscription(), NETWORK_TIMEOUT_SECONDS),
      purchaseSubscription: async () => entitlements.purchaseSubscription(),
      restorePurchases: async () => entitlements.restorePurchases(),
      openSubscriptionSettings: async () => entitlements.openSubscriptionSettings(),
      subscribe: (listener) => subscribeIgnoringError(() => entitlements.subscribe(listener)),
    },
    fileStorage: guardFileStorage(services.fileStorage),
    haptics: { playFeedback: (kind) => callIgnoringError(() => services.haptics.playFeedback(kind)) },
    keyValueStore: {
      open: () => callWithTimeout(() => keyValueStore.open()),
      getString: (key) => callWithFallback(() => keyValueStore.getString(key), null),
      setString: (key, value) => callIgnoringError(() => keyValueStore.setString(key, value)),
      remove: (key) => callIgnoringError(() => keyValueStore.remove(key)),
      listKeys: () => callWithFallback(() => keyValueStore.listKeys(), []),
      // Erasure reports this error.
      clear: () => keyValueStore.clear(),
    },
    networkMonitor: {
      isOnline: () => callWithFallback(() => networkMonitor.isOnline(), true),
      subscribe: (listener) => subscribeIgnoringError(() => networkMonitor.subscribe(listener)),
    },
    notificationScheduler: {
      ...guardPermission(notificationScheduler),
      replaceNotifications: (notifications) =>
        callWithTimeout(() => notificationScheduler.replaceNotifications(notifications)),
      subscribeToTaps: (listener) =>
        subscribeIgnoringError(() => notificationScheduler.subscribeToTaps(listener)),
    },
    productDatabase: guardProductDatabase(services.productDatabase),
    secretStore: {
      getSecret: (key) => callWithTimeout(() => secretStore.getSecret(key)),
      setSecret: (key, value) => callWithTimeout(() => secretStore.setSecret(key, value)),
      deleteSecret: (key) => callWithTimeout(() => secretStore.deleteSecret(key)),
    },
    sharing: {
      shareText: async (text) => sharing.shareText(text),
      shareFile: async (file) => sharing.shareFile(file),
    },
    speechRecognizer: guardSpeechRecognizer(services.speechRecognizer),
    // `readPhoto` has one timeout for the photo and its recognition.
    textRecognizer: { recognizeText: async (photo) => services.textRecognizer.recognizeText(photo) },
    wakeLock: { acquireLock: () => subscribeIgnoringError(() => services.wakeLock.acquireLock()) },
  };
}
