import type { LucideIcon } from 'lucide-react-native';
import { type Action, Button } from './button';
import { Box } from './primitives';
import { useToastClearance } from './toast/toast-offset';

/** The bottom padding that lets a list scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

const MARGIN = 16;
const SHADOW_STYLE = { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.22)' };

/** A screen's main action, in the bottom right corner of its parent. */
export function FloatingButton(props: Action & { icon: LucideIcon }) {
  const measureButton = useToastClearance(MARGIN);
  return (
    <Box
      position="absolute"
      right={MARGIN}
      bottom={MARGIN}
      onLayout={measureButton}
      minWidth={108}
      borderRadius="card"
      style={SHADOW_STYLE}
    >
      <Button {...props} />
    </Box>
  );
}
