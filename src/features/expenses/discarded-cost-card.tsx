import type { LocalMonth } from '../../domain/calendar/local-month';
import { expenseStrings } from '../../i18n/expenses';
import { formatWholeLira } from '../../i18n/format-rounded';
import { discardedCostQuery } from '../../storage/queries/discarded-cost';
import { StatCard } from '../../ui/stat-card';
import { useActiveHome, useStorageQuery } from '../data-access';

export function DiscardedCostCard({ month }: { month: LocalMonth }) {
  const { knownKurus, unknownCount } = useStorageQuery(discardedCostQuery, {
    homeId: useActiveHome().id,
    month,
  });
  const completeCaption = knownKurus > 0 ? expenseStrings.atPurchasePrice : expenseStrings.noDiscardedFood;
  return (
    <StatCard
      label={expenseStrings.discardedFood}
      value={knownKurus === 0 && unknownCount > 0 ? expenseStrings.unknownCost : formatWholeLira(knownKurus)}
      caption={unknownCount > 0 ? expenseStrings.unpricedPackages(unknownCount) : completeCaption}
    />
  );
}
