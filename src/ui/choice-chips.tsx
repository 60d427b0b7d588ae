import { Chip, ChipRow } from './chip';
import { Box } from './primitives';

type ChoiceChipsProps<Option> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
  value: Option | null;
  onChange: (option: Option) => void;
  /** The chips filter a list: they stay on one scrolling line. */
  isFilter?: boolean;
};

/** A radio group. */
export function ChoiceChips<Option extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
  isFilter,
}: ChoiceChipsProps<Option>) {
  return (
    <Box role="radiogroup" aria-label={label}>
      <ChipRow isScrollable={isFilter}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            isFilter={isFilter}
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipRow>
    </Box>
  );
}
