import { Box, useAppTheme } from './primitives';

/** Decorative: put the value in text beside it. `fraction` is clamped to the range from 0 to 1. */
export function ProgressBar({ fraction, color }: { fraction: number; color?: string }) {
  const { colors } = useAppTheme();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <Box aria-hidden height={6} borderRadius="full" backgroundColor="subtle" overflow="hidden">
      <Box
        height={6}
        width={`${percent}%`}
        borderRadius="full"
        style={{ backgroundColor: color ?? colors.primary }}
      />
    </Box>
  );
}
