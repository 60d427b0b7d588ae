import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import { Box, Text, useAppTheme } from './primitives';
import { Touchable } from './touchable';

const STATE_COLORS = {
  unselected: { color: 'text', backgroundColor: 'card', borderColor: 'divider' },
  selected: { color: 'primary', backgroundColor: 'softPrimary', borderColor: 'primary' },
  selectedFilter: {
    color: 'inverseText',
    backgroundColor: 'inverseBackground',
    borderColor: 'inverseBackground',
  },
} as const;

type ChipProps = Action & {
  screenReaderLabel?: string;
  /** A `radio` or `checkbox` chip reports `isSelected` as its checked state. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** A chip that filters a list is darker when selected than one that holds a value. */
  isFilter?: boolean;
  icon?: LucideIcon;
};

export function Chip({
  label,
  screenReaderLabel = label,
  onPress,
  role = 'button',
  isSelected = false,
  isFilter,
  icon,
}: ChipProps) {
  const selectedState = isFilter ? 'selectedFilter' : 'selected';
  const { color, ...boxColors } = STATE_COLORS[isSelected ? selectedState : 'unselected'];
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
        paddingHorizontal="m"
        borderRadius="full"
        borderWidth={1.5}
        {...boxColors}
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
