import { scanStrings } from '../../i18n/scan';
import { Box, Text } from '../../ui/primitives';
import { Touchable } from '../../ui/touchable';

export const SCAN_MODES = ['single', 'batch', 'consume'] as const;

export type ScanMode = (typeof SCAN_MODES)[number];

export function ScanModeSwitch({ value, onChange }: { value: ScanMode; onChange: (mode: ScanMode) => void }) {
  return (
    <Box
      role="radiogroup"
      aria-label={scanStrings.mode}
      flexDirection="row"
      flexShrink={1}
      borderRadius="full"
      backgroundColor="card"
    >
      {SCAN_MODES.map((mode) => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === value}
          label={scanStrings.modes[mode]}
          onPress={() => onChange(mode)}
          flexShrink={1}
          width={68}
          alignItems="center"
          justifyContent="center"
          borderRadius="full"
          backgroundColor={mode === value ? 'inverseBackground' : 'transparent'}
        >
          <Text variant="label" color={mode === value ? 'inverseText' : 'text'} maxFontSizeMultiplier={1.3}>
            {scanStrings.modes[mode]}
          </Text>
        </Touchable>
      ))}
    </Box>
  );
}
