import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Palette from 'lucide-react-native/icons/palette';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Platform } from 'react-native';
import { premiumStrings } from '../../i18n/premium';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { openLink } from '../../ui/open-link';
import { Box, Text } from '../../ui/primitives';
import { SheetScreen } from '../../ui/sheet-screen';
import { PaywallFooter } from './paywall-footer';
import { usePremiumStatus } from './premium-context';
import { PremiumStatusCard } from './premium-status-card';
import { usePaywallActions } from './use-paywall-actions';

/** App Review requires a link to the terms of use beside a subscription. */
const APPLE_EULA_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

const { benefits } = premiumStrings;
const BENEFITS = [
  { icon: HeartPulse, ...benefits.health },
  { icon: ShieldAlert, ...benefits.diet },
  { icon: FileText, ...benefits.reports },
  { icon: House, ...benefits.homes },
  { icon: Palette, ...benefits.themes },
  { icon: MegaphoneOff, ...benefits.noAds },
];

function BenefitList() {
  return (
    <Card gap="m">
      {BENEFITS.map(({ icon, title, subtitle }) => (
        <Box key={title} accessible flexDirection="row" alignItems="center" gap="l">
          <Icon icon={icon} color="primary" />
          <Box flex={1}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{subtitle}</Text>
          </Box>
        </Box>
      ))}
    </Card>
  );
}

export function PaywallScreen() {
  const status = usePremiumStatus();
  const actions = usePaywallActions();
  const isAppStore = Platform.OS === 'ios';
  return (
    <SheetScreen title={premiumStrings.title} footer={<PaywallFooter actions={actions} />}>
      <PremiumStatusCard />
      <BenefitList />
      <Box gap="xs" paddingHorizontal="xs">
        {status !== 'active' && (
          <Text variant="caption" color="text">
            {status === 'expired' ? premiumStrings.trialUsed : premiumStrings.trialTerms}
          </Text>
        )}
        <Text variant="caption">{premiumStrings.renewalTerms(isAppStore ? 'App Store' : 'Google Play')}</Text>
      </Box>
      <Box flexDirection="row" flexWrap="wrap" columnGap="l">
        {status !== 'active' && (
          <Button
            variant="text"
            label={premiumStrings.restore}
            onPress={actions.restorePurchases}
            isDisabled={actions.isBusy}
          />
        )}
        <Button variant="text" label={premiumStrings.privacy} onPress={() => router.navigate('/privacy')} />
        {isAppStore && (
          <Button variant="text" label={premiumStrings.termsOfUse} onPress={() => openLink(APPLE_EULA_URL)} />
        )}
      </Box>
    </SheetScreen>
  );
}
