import type { PropsWithChildren } from 'react';
import { Box, Text } from './primitives';
import { type Tone, TONE_COLORS } from './theme/tones';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { color, backgroundColor } = TONE_COLORS[tone];
  return (
    <Box
      backgroundColor={backgroundColor}
      borderRadius="badge"
      paddingHorizontal="s"
      paddingVertical="xs"
      flexShrink={1}
    >
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </Box>
  );
}

/** Lays badges out on wrapping lines. */
export function BadgeRow({ children }: PropsWithChildren) {
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="xs">
      {children}
    </Box>
  );
}
