import type { PropsWithChildren, ReactNode } from 'react';
import { joinSpokenParts } from '../i18n/join-text';
import { Box, Text } from './primitives';
import { Touchable, type TouchableProps } from './touchable';
import { useIsLargeText } from './use-is-large-text';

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
  paddingLeft: 'l',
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
  const isLargeText = useIsLargeText();
  const layout = { ...ROW_LAYOUT, paddingRight: isLargeText && accessory ? 'none' : 'l' } as const;
  const text = (
    <>
      <Text variant="strong" numberOfLines={isLargeText ? undefined : 3}>
        {title}
      </Text>
      {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      {children}
    </>
  );
  const content = isLargeText ? (
    <Box flex={1} gap="xxs">
      {text}
      <Box flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="s">
        {leading}
        {trailing}
      </Box>
    </Box>
  ) : (
    <>
      {leading}
      <Box flex={1} gap="xxs">
        {text}
      </Box>
      {trailing}
    </>
  );

  return (
    <Box flexDirection="row" alignItems="center">
      {onPress ? (
        <Touchable label={label} onPress={onPress} {...layout} {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <Box accessible role="group" aria-label={label} {...layout}>
          {content}
        </Box>
      )}
      {accessory ? <Box paddingRight="m">{accessory}</Box> : null}
    </Box>
  );
}
