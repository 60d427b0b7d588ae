import type { PropsWithChildren, ReactNode } from 'react';
import { joinSpokenParts } from '../i18n/join-text';
import { Box, Text } from './primitives';
import { Touchable, type TouchableProps } from './touchable';

type ListRowProps = PropsWithChildren<
  Pick<TouchableProps, 'role' | 'aria-checked' | 'accessibilityActions' | 'onAccessibilityAction'>
> & {
  title: string;
  subtitle?: string;
  /** Defaults to the title and the subtitle. Set it when `children` or `trailing` carry information. */
  screenReaderLabel?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control beside the row, with its own touch target. */
  accessory?: ReactNode;
  onPress?: () => void;
};

const ROW_LAYOUT = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 'm',
  paddingHorizontal: 'l',
  paddingVertical: 'm',
} as const;

/** `children` appear under the subtitle. */
export function ListRow({
  title,
  subtitle,
  screenReaderLabel,
  leading,
  trailing,
  accessory,
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps) {
  const label = screenReaderLabel ?? joinSpokenParts([title, subtitle]);
  const content = (
    <>
      {leading}
      <Box flex={1} gap="xxs">
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </Box>
      {trailing}
    </>
  );

  return (
    <Box flexDirection="row" alignItems="center">
      {onPress ? (
        <Touchable label={label} onPress={onPress} {...ROW_LAYOUT} {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <Box accessible role="group" aria-label={label} {...ROW_LAYOUT}>
          {content}
        </Box>
      )}
      {accessory ? <Box paddingRight="m">{accessory}</Box> : null}
    </Box>
  );
}
