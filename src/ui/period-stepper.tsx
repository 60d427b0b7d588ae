import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { IconButton } from './icon-button';
import { Box, Text } from './primitives';
import { useAnnouncement } from './use-announcement';

type PeriodStepperProps = {
  title: string;
  previousLabel: string;
  nextLabel: string;
  isLatest: boolean;
  onStep: (step: -1 | 1) => void;
};

/** Names a day or a month, between buttons for the previous and the next one. */
export function PeriodStepper({ title, previousLabel, nextLabel, isLatest, onStep }: PeriodStepperProps) {
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped ? title : null);

  function stepPeriod(step: -1 | 1) {
    setHasStepped(true);
    onStep(step);
  }

  return (
    <Box flexDirection="row" alignItems="center" paddingHorizontal="xs" paddingTop="xs">
      <IconButton variant="plain" icon={ChevronLeft} label={previousLabel} onPress={() => stepPeriod(-1)} />
      <Text variant="strong" role="heading" flex={1} textAlign="center">
        {title}
      </Text>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={nextLabel}
        isDisabled={isLatest}
        onPress={() => stepPeriod(1)}
      />
    </Box>
  );
}
