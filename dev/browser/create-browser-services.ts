import './accessibility-polyfills';
import './keep-covered-screen-layout';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { createDevProductDatabase } from '../create-dev-product-database';
import type { DevServices } from '../dev-services';
import { createFakeServices } from '../fakes/create-fake-services';
import { browserChartSurface } from './browser-chart-surface';
import { createBrowserFileStorage, createBrowserSharing } from './browser-files';
import { openDatabaseFileStore, persistDatabase } from './persist-database';
import { persistObservables } from './persist-observables';

export async function createBrowserServices(): Promise<DevServices> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlJsWasmUrl });
  const fileStore = await openDatabaseFileStore();
  const fakes = createFakeServices({ sqlJs, databaseFile: await fileStore.readFile() });

  persistDatabase(fakes.database, fileStore);
  persistObservables({
    keyValueStore: fakes.keyValueStore.entries,
    secretStore: fakes.secretStore.entries,
    clockOffsetMs: fakes.clock.offsetMs,
    isOnline: fakes.networkMonitor.onlineState,
    storeStatus: fakes.entitlements.storeStatus,
    hasAd: fakes.adBanner.hasAd,
    cameraPermission: fakes.camera.permission,
    microphonePermission: fakes.speechRecognizer.permission,
    notificationPermission: fakes.notificationScheduler.permission,
  });

  return {
    fakes,
    services: {
      ...fakes,
      chartSurface: browserChartSurface,
      fileStorage: createBrowserFileStorage(fakes.fileStorage),
      productDatabase: createDevProductDatabase(location.origin, fakes.networkMonitor),
      sharing: createBrowserSharing(fakes.sharing, fakes.fileStorage),
    },
  };
}
