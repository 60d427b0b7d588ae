import type { PropsWithChildren } from 'react';
import { Box, Text } from './primitives';

/** The header of a tab. `children` are its icon buttons. */
export function TabHeader({
  overline,
  title,
  children,
}: PropsWithChildren<{ overline?: string; title: string }>) {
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
        {overline ? (
          <Text variant="label" numberOfLines={2}>
            {overline}
          </Text>
        ) : null}
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Box>
      {children}
    </Box>
  );
}
