import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FieldError } from './field-error';
import { Box, Text, useAppTheme } from './primitives';

export type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers, for a field whose placeholder says the same. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const { colors, sizes, spacing, textVariants, options } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'primary' : 'outline';

  return (
    <Box gap="xs">
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Box
        flexDirection="row"
        alignItems="center"
        backgroundColor="card"
        borderRadius="field"
        borderWidth={1}
        borderColor={error ? 'danger' : validBorderColor}
      >
        {leading ? <Box paddingLeft="m">{leading}</Box> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          keyboardAppearance={options.colorScheme}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: sizes.touchTarget * (inputProps.multiline ? 2 : 1),
            padding: spacing.m,
            color: colors.text,
            fontFamily: textVariants.defaults.fontFamily,
            fontSize: textVariants.defaults.fontSize,
            outlineStyle: 'solid',
            outlineWidth: 0,
          }}
          {...inputProps}
        />
        {trailing}
      </Box>
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Box>
  );
}
