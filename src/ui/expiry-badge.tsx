import { addDays, type LocalDate } from '../domain/calendar/local-date';
import { type Expiry, isExpiringWithin, isPastUseBy } from '../domain/stock/expiry';
import { formatExpiry } from '../i18n/format-expiry';
import { Badge } from './badge';
import type { Tone } from './theme/tones';

type ExpiryBadgeProps = { expiry: Expiry; today: LocalDate; reminderDays: number };

function getTone({ expiry, today, reminderDays }: ExpiryBadgeProps): Tone {
  const dayAfterTomorrow = addDays(today, 2);
  if (isPastUseBy(expiry, dayAfterTomorrow)) return 'danger';
  return isExpiringWithin(expiry, reminderDays, today) ? 'warning' : 'neutral';
}

export function ExpiryBadge(props: ExpiryBadgeProps) {
  return <Badge label={formatExpiry(props.expiry, props.today)} tone={getTone(props)} />;
}
