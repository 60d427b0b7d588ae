import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { joinSpokenParts } from '../i18n/join-text';
import { type Action, Button } from './button';
import { Icon } from './icon';
import { Box, Text } from './primitives';
import { type Tone, TONE_COLORS } from './theme/tones';
import { useAnnouncement } from './use-announcement';

type BannerProps = { title: string; message?: string; tone?: Tone; action?: Action };

/** A `warning` or `danger` banner is an alert, which the screen reader announces. */
export function Banner({ title, message, tone = 'neutral', action }: BannerProps) {
  const { color, backgroundColor } = TONE_COLORS[tone];
  const isAlert = tone === 'warning' || tone === 'danger';
  useAnnouncement(isAlert ? joinSpokenParts([title, message]) : null);
  return (
    <Box
      backgroundColor={backgroundColor}
      borderRadius="card"
      paddingHorizontal="l"
      paddingTop="m"
      paddingBottom={action ? 'none' : 'm'}
    >
      <Box accessible role={isAlert ? 'alert' : undefined} flexDirection="row" gap="m">
        <Icon icon={isAlert ? TriangleAlert : Info} color={color} size={20} />
        <Box flex={1}>
          <Text variant="label" color={color}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color={color}>
              {message}
            </Text>
          ) : null}
        </Box>
      </Box>
      {action && (
        <Box alignItems="flex-end">
          <Button variant="text" {...action} />
        </Box>
      )}
    </Box>
  );
}
