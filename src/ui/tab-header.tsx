import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import { Box, Text, useAppTheme } from './primitives';
import { Touchable } from './touchable';

/** The longest title fits beside its buttons at this width, so a title scales no more than the window does. */
const MIN_WINDOW_WIDTH = 320;

function Overline({ text, action }: { text: string; action?: Action }) {
  const { sizes, spacing, textVariants } = useAppTheme();
  const label = (
    <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4} flexShrink={1}>
      {text}
    </Text>
  );
  if (!action) return label;

  // The touch target overlaps the padding and the title, so that every tab's title is at the same height.
  const titleOverlap = sizes.touchTarget - textVariants.label.lineHeight - spacing.m;
  return (
    <Box alignItems="flex-start" zIndex={1} style={{ marginTop: -spacing.m, marginBottom: -titleOverlap }}>
      <Touchable accessibilityRole="button" {...action} maxWidth="100%" paddingTop="m">
        <Box flexDirection="row" alignItems="center" gap="xs" style={{ paddingBottom: titleOverlap }}>
          {label}
          <Icon icon={ChevronDown} color="muted" size={16} />
        </Box>
      </Touchable>
    </Box>
  );
}

/** The header of a tab. `children` are its icon buttons. */
export function TabHeader({
  overline,
  overlineAction,
  title,
  children,
}: PropsWithChildren<{ overline?: string; overlineAction?: Action; title: string }>) {
  const maxTitleScale = Math.max(1, useWindowDimensions().width / MIN_WINDOW_WIDTH);
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="s"
      paddingHorizontal="l"
      paddingTop="m"
      paddingBottom="s"
    >
      <Box flex={1}>
        {overline ? <Overline text={overline} action={overlineAction} /> : null}
        <Text variant="title" role="heading" maxFontSizeMultiplier={maxTitleScale}>
          {title}
        </Text>
      </Box>
      {children}
    </Box>
  );
}
