import { Chip, ChipRow } from './chip';
import { Box } from './primitives';

type ChoiceChipsProps<Option> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
  value: Option | null;
  onChange: (option: Option) => void;
  isScrollable?: boolean;
};

/** A radio group. */
export function ChoiceChips<Option extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  isScrollable,
}: ChoiceChipsProps<Option>) {
  return (
    <Box role="radiogroup" aria-label={label}>
      <ChipRow isScrollable={isScrollable}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </Box>
  );
}
