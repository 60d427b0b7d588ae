import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import { Box, Text, useAppTheme } from './primitives';
import { Touchable } from './touchable';

type ChipProps = Action & {
  screenReaderLabel?: string;
  /** A `radio` or `checkbox` chip reports `isSelected` as its checked state. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
};

export function Chip({
  label,
  screenReaderLabel = label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
}: ChipProps) {
  const color = isSelected ? 'inverseText' : 'text';
  return (
    <Touchable
      label={screenReaderLabel}
      onPress={onPress}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      paddingVertical="xs"
      maxWidth="100%"
    >
      <Box
        flexGrow={1}
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap="xs"
        paddingHorizontal="l"
        borderRadius="full"
        borderWidth={1}
        borderColor={isSelected ? 'inverseBackground' : 'divider'}
        backgroundColor={isSelected ? 'inverseBackground' : 'card'}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="label" color={color} flexShrink={1}>
          {label}
        </Text>
      </Box>
    </Touchable>
  );
}

/** Lays chips out on wrapping lines or, with `isScrollable`, on one line that scrolls to the screen's edges. */
export function ChipRow({ isScrollable, children }: PropsWithChildren<{ isScrollable?: boolean }>) {
  const { spacing } = useAppTheme();
  if (!isScrollable) {
    return (
      <Box flexDirection="row" flexWrap="wrap" columnGap="s">
        {children}
      </Box>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -spacing.l }}
      contentContainerStyle={{ gap: spacing.s, paddingHorizontal: spacing.l }}
    >
      {children}
    </ScrollView>
  );
}
