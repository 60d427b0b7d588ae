import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo } from 'react-native';
import { commonStrings } from '../i18n/common';
import { IconButton } from './icon-button';
import { Box, Text } from './primitives';

type StepperProps = {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, value, minimum, maximum, onChange }: StepperProps) {
  function changeValue(nextValue: number) {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
  }

  return (
    <Box flexDirection="row" alignItems="center" backgroundColor="subtle" borderRadius="full">
      <IconButton
        variant="plain"
        icon={Minus}
        label={commonStrings.decrease(label)}
        isDisabled={value <= minimum}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="strong" textAlign="center" minWidth={24}>
        {value}
      </Text>
      <IconButton
        variant="plain"
        icon={Plus}
        label={commonStrings.increase(label)}
        isDisabled={value >= maximum}
        onPress={() => changeValue(value + 1)}
      />
    </Box>
  );
}
