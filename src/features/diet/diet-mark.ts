import { isDietWarning } from '../../domain/diet/diet-result';
import type { PersonResult } from '../../domain/diet/evaluate-for-people';
import { dietStrings } from '../../i18n/diet';
import { formatDietVerdict } from '../../i18n/format-diet-result';
import { joinDetails } from '../../i18n/join-text';
import type { Tone } from '../../ui/theme/tones';
import { useDietResults } from './use-diet-results';

const MAX_VERDICT_COUNT = 2;

type DietMark = { label: string; tone?: Tone };

export function getWarningTone(results: PersonResult[]): Tone {
  return results.some(({ status }) => status === 'conflict') ? 'danger' : 'warning';
}

/** Summarises the warnings among `results` as the props of a `Badge`. Returns `null` when there are none. */
export function createDietMark(results: PersonResult[]): DietMark | null {
  const warnings = results.filter(isDietWarning);
  if (warnings.length === 0) return null;
  const verdicts = warnings
    .slice(0, MAX_VERDICT_COUNT)
    .map((result) => formatDietVerdict(result, { isShort: true }));
  const omittedCount = warnings.length - verdicts.length;
  return {
    label: joinDetails([...verdicts, omittedCount > 0 && `+${omittedCount}`]),
    tone: getWarningTone(warnings),
  };
}

/** For a row that shows the mark and also speaks it in its own screen-reader label. */
export function useDietMark(productId: string): DietMark | null {
  return createDietMark(useDietResults(productId));
}

/** The compact form of `DietBanner`: the warnings, or else that the product is not verified. */
export function useDietStatusMark(productId: string): DietMark | null {
  const results = useDietResults(productId);
  const isNotVerified = results.some(({ status }) => status === 'notVerified');
  return createDietMark(results) ?? (isNotVerified ? { label: dietStrings.notVerified } : null);
}
