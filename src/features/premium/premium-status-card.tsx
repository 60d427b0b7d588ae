import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { premiumStrings } from '../../i18n/premium';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Box } from '../../ui/primitives';
import { usePremiumStatus, useRemainingTrialDayCount } from './premium-context';

export function PremiumStatusCard({ onPress }: { onPress?: () => void }) {
  const status = usePremiumStatus();
  const remainingDayCount = useRemainingTrialDayCount();
  return (
    <Card padding="none" paddingVertical="xs" backgroundColor="softPrimary">
      <ListRow
        title={premiumStrings.statusTitles[status]}
        subtitle={
          status === 'trial'
            ? premiumStrings.remainingTrialDays(remainingDayCount)
            : premiumStrings.statusDetails[status]
        }
        leading={
          <Box padding="m" borderRadius="field" backgroundColor="primary">
            <Icon icon={Sparkles} color="onPrimary" size={20} />
          </Box>
        }
        trailing={onPress && <Icon icon={ChevronRight} color="primary" size={20} />}
        onPress={onPress}
      />
    </Card>
  );
}
