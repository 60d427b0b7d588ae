import { commonStrings } from '../../i18n/common';
import { transferStrings } from '../../i18n/transfer';
import { Button } from '../../ui/button';
import { Box, Text } from '../../ui/primitives';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { useAnnouncement } from '../../ui/use-announcement';
import type { TaskProgress } from './use-transfer-task';
import { useWakeLock } from './use-wake-lock';

export function ProgressScreen({ label, fraction, onCancel }: TaskProgress) {
  useAnnouncement(label);
  useWakeLock();
  const percentText = transferStrings.percent(fraction);
  return (
    <Screen>
      <Box flex={1} justifyContent="center" gap="l" padding="xxl">
        <Box accessible role="progressbar" aria-label={label} aria-valuetext={percentText} gap="m">
          <Text variant="heading" textAlign="center">
            {label}
          </Text>
          <ProgressBar fraction={fraction} />
          <Text color="muted" textAlign="center">
            {percentText}
          </Text>
        </Box>
        <Button variant="text" label={commonStrings.cancel} onPress={onCancel} />
      </Box>
    </Screen>
  );
}
