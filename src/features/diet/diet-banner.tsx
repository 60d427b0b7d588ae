import { formatDietReason, formatDietVerdict, noConflictNotice } from '../../i18n/format-diet-result';
import { Banner } from '../../ui/banner';
import { STATUS_TONES } from './diet-mark';
import { useDietResults } from './use-diet-results';

/** Leads with the most serious result. It is one banner, because a second announcement would interrupt the first. */
export function DietBanner({ productId }: { productId: string }) {
  const [firstResult, ...otherResults] = useDietResults(productId);
  if (!firstResult) return null;
  if (firstResult.status === 'noConflictListed') return <Banner {...noConflictNotice} />;

  const otherLines = otherResults
    .filter(({ status }) => status !== 'noConflictListed')
    .map((result) => `• ${formatDietVerdict(result, { isShort: true })}. ${formatDietReason(result.reason)}`);
  return (
    <Banner
      tone={STATUS_TONES[firstResult.status]}
      title={formatDietVerdict(firstResult)}
      message={[formatDietReason(firstResult.reason), ...otherLines].join('\n')}
    />
  );
}
