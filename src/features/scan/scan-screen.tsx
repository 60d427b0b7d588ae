import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { scanStrings } from '../../i18n/scan';
import { scanBatchQuery } from '../../storage/queries/scan-batch';
import { definePreference, useActiveHome, usePreference, useStorageQuery, useToday } from '../data-access';
import { ScanBatchPanel } from '../stocking';
import { BarcodeScanner } from './barcode-scanner';
import { ConsumePanel } from './consume-panel';
import { SCAN_MODES, type ScanMode, ScanModeSwitch } from './scan-mode-switch';
import { ScanPanel } from './scan-panel';
import { useBatchScan } from './use-batch-scan';

const scanModePreference = definePreference('scanMode', z.enum(SCAN_MODES), 'single');

export function ScanScreen() {
  const [mode, setMode] = usePreference(scanModePreference);
  const proposals = useStorageQuery(scanBatchQuery, { homeId: useActiveHome().id, today: useToday() });
  const addToBatch = useBatchScan();
  const [consumedBarcode, setConsumedBarcode] = useState<string | null>(null);

  const propsByMode: Record<ScanMode, { onBarcode: (barcode: string) => void; panel?: ReactNode }> = {
    single: { onBarcode: (barcode) => router.navigate({ pathname: '/add-package', params: { barcode } }) },
    batch: {
      onBarcode: addToBatch,
      panel: proposals.length > 0 && (
        <ScanPanel height="48%">
          <ScanBatchPanel proposals={proposals} />
        </ScanPanel>
      ),
    },
    consume: {
      onBarcode: setConsumedBarcode,
      panel: consumedBarcode !== null && (
        <ScanPanel>
          <ConsumePanel barcode={consumedBarcode} />
        </ScanPanel>
      ),
    },
  };

  return (
    <BarcodeScanner
      {...propsByMode[mode]}
      isContinuous={mode !== 'single'}
      instruction={scanStrings.instructions[mode]}
      headerCenter={<ScanModeSwitch value={mode} onChange={setMode} />}
    />
  );
}
