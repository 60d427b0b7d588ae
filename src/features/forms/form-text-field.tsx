import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../../ui/text-field';

/** Binds a component to the form's field `name`, whose value has the type `Value`. */
export type FieldBinding<Input extends FieldValues, Output, Value> = {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
};

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Input, Output, string> & TextFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField ref={ref} value={value} onChangeText={onChange} error={fieldState.error?.message} {...props} />
  );
}
