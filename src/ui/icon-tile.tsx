import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './icon';
import { Box } from './primitives';

/** The leading picture of a row. */
export function IconTile({ icon, isLarge }: { icon: LucideIcon; isLarge?: boolean }) {
  const size = isLarge ? 60 : 42;
  return (
    <Box
      width={size}
      height={size}
      borderRadius="field"
      backgroundColor="subtle"
      alignItems="center"
      justifyContent="center"
    >
      <Icon icon={icon} color="muted" size={size / 2} />
    </Box>
  );
}
