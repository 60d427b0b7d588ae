import { dietStrings } from '../../i18n/diet';
import { Badge } from '../../ui/badge';
import { createDietMark } from './diet-mark';
import { useDietResults } from './use-diet-results';

/** The compact form of `DietBanner`, for a `BadgeRow`: the warnings, or else that the product is not verified. */
export function DietBadge({ productId }: { productId: string }) {
  const results = useDietResults(productId);
  const mark = createDietMark(results);
  if (mark) return <Badge {...mark} />;
  return results.some(({ status }) => status === 'notVerified') ? (
    <Badge label={dietStrings.notVerified} />
  ) : null;
}
