import { isDietWarning } from '../../domain/diet/diet-result';
import {
  formatDietReason,
  formatDietVerdict,
  formatUnverifiedResults,
  noConflictNotice,
} from '../../i18n/format-diet-result';
import { joinDetails } from '../../i18n/join-text';
import { Banner } from '../../ui/banner';
import { getWarningTone } from './diet-mark';
import { useDietResults } from './use-diet-results';

/** Leads with the most serious result. It is one banner, because a second announcement would interrupt the first. */
export function DietBanner({ productId }: { productId: string }) {
  const results = useDietResults(productId);
  const [firstWarning, ...otherWarnings] = results.filter(isDietWarning);
  const unverifiedResults = results.filter(({ status }) => status === 'notVerified');

  if (firstWarning) {
    const lines = [
      formatDietReason(firstWarning.reason),
      ...otherWarnings.map(
        (result) => `• ${formatDietVerdict(result, { isShort: true })}. ${formatDietReason(result.reason)}`,
      ),
    ];
    if (unverifiedResults.length > 0) lines.push(`• ${formatUnverifiedResults(unverifiedResults)}`);
    return (
      <Banner
        tone={getWarningTone(results)}
        title={formatDietVerdict(firstWarning)}
        message={lines.join('\n')}
      />
    );
  }
  if (unverifiedResults.length > 0) {
    const reasons = new Set(unverifiedResults.map(({ reason }) => formatDietReason(reason)));
    return <Banner title={formatUnverifiedResults(unverifiedResults)} message={joinDetails([...reasons])} />;
  }
  return results.length > 0 ? <Banner {...noConflictNotice} /> : null;
}
