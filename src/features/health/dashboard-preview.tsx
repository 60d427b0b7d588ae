import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { healthStrings } from '../../i18n/health';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Box, Text } from '../../ui/primitives';
import { openPaywall } from '../premium';

const strings = healthStrings.preview;

const FEATURES = [
  { icon: ChartPie, text: strings.nutrients },
  { icon: ChartColumn, text: strings.week },
  { icon: CalendarRange, text: strings.report },
];

/** Says what the dashboard holds. It shows no sample figures, which a user could take for their own. */
export function DashboardPreview() {
  return (
    <Card gap="m">
      <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="s">
        <Text variant="strong" role="heading">
          {strings.title}
        </Text>
        <Badge tone="primary" label={strings.badge} />
      </Box>
      {FEATURES.map(({ icon, text }) => (
        <Box key={text} flexDirection="row" gap="m">
          <Icon icon={icon} color="primary" size={20} />
          <Text variant="caption" color="text" flex={1}>
            {text}
          </Text>
        </Box>
      ))}
      <Text variant="caption">{strings.note}</Text>
      <Button variant="secondary" label={strings.open} onPress={openPaywall} />
    </Card>
  );
}
