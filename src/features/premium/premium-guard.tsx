import Sparkles from 'lucide-react-native/icons/sparkles';
import type { PropsWithChildren } from 'react';
import { premiumStrings } from '../../i18n/premium';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { openPaywall } from './open-paywall';
import { useIsPremium, usePremiumStatus } from './premium-context';

type PremiumGuardProps = PropsWithChildren<{
  featureName: string;
  /** One sentence on what the feature does. */
  description?: string;
}>;

/** Renders `children` with Premium, and otherwise a locked state that fits inside a `ScreenBody`. */
export function PremiumGuard({ featureName, description, children }: PremiumGuardProps) {
  const status = usePremiumStatus();
  if (useIsPremium()) return children;

  const { message, action } = premiumStrings.locked[status === 'none' ? 'none' : 'expired'];
  return (
    <EmptyState
      icon={Sparkles}
      title={premiumStrings.lockedTitle(featureName)}
      message={description ? `${description} ${message}` : message}
    >
      <Button label={action} onPress={openPaywall} />
    </EmptyState>
  );
}
