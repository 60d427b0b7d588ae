import { type FieldValues, useController } from 'react-hook-form';
import { ChoiceChips } from '../../ui/choice-chips';
import { FieldError } from '../../ui/field-error';
import { Box, Text } from '../../ui/primitives';
import type { FieldBinding } from './form-text-field';

type ChoiceFieldProps<Option> = {
  label: string;
  hint?: string;
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
};

export function ChoiceField<Input extends FieldValues, Output, Option extends string | number>({
  control,
  name,
  hint,
  ...props
}: FieldBinding<Input, Output, NoInfer<Option> | null> & ChoiceFieldProps<Option>) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Box>
      <Text variant="label">{props.label}</Text>
      <ChoiceChips<Option> {...props} value={value} onChange={onChange} />
      <FieldError message={error?.message} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Box>
  );
}
