import type { LucideIcon } from 'lucide-react-native';
import { Box, useAppTheme } from './primitives';
import type { ThemeColor } from './theme/create-app-theme';

type IconProps = { icon: LucideIcon; color?: ThemeColor; size?: number };

/** Decorative: screen readers skip it. */
export function Icon({ icon: Glyph, color = 'text', size = 22 }: IconProps) {
  const { colors } = useAppTheme();
  return (
    <Box aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </Box>
  );
}
