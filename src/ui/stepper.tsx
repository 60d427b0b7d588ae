import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { commonStrings } from '../i18n/common';
import { announceMessage } from './announce-message';
import { IconButton } from './icon-button';
import { Box, Text } from './primitives';

const REPEAT_INTERVAL_MS = 100;

type StepperProps = {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
};

/** A button that is held down repeats its step. */
export function Stepper({ label, value, minimum, maximum, onChange }: StepperProps) {
  const [heldStep, setHeldStep] = useState<-1 | 1 | null>(null);

  const repeatStep = useEffectEvent((step: number) => {
    if (value + step < minimum || value + step > maximum) setHeldStep(null);
    else onChange(value + step);
  });

  useEffect(() => {
    if (heldStep === null) return;
    const timer = setInterval(() => repeatStep(heldStep), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [heldStep]);

  function changeValue(nextValue: number) {
    onChange(nextValue);
    announceMessage(`${label}: ${nextValue}`);
  }

  return (
    <Box flexDirection="row" alignItems="center" backgroundColor="subtle" borderRadius="full">
      <IconButton
        variant="plain"
        icon={Minus}
        label={commonStrings.decrease(label)}
        isDisabled={value <= minimum}
        onPress={() => changeValue(value - 1)}
        onLongPress={() => setHeldStep(-1)}
        onPressOut={() => setHeldStep(null)}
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
        onLongPress={() => setHeldStep(1)}
        onPressOut={() => setHeldStep(null)}
      />
    </Box>
  );
}
