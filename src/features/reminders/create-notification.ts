import { groupBy } from '../../domain/collections/group-by';
import type { Digest } from '../../domain/reminders/plan-reminders';
import { formatExpiry } from '../../i18n/format-expiry';
import { reminderStrings } from '../../i18n/reminders';
import type { ScheduledNotification } from '../../services/notification-scheduler';
import type { DatedPackage } from '../../storage/queries/dated-packages';

const MAX_NAMED_PRODUCT_COUNT = 4;

/** Names each product once, by its most urgent package. A tap opens the home of the first. */
export function createNotification(
  { date, deliveryTime, packages }: Digest<DatedPackage>,
  homeCount: number,
): ScheduledNotification {
  const [mostUrgentPackage] = packages;
  if (!mostUrgentPackage) throw new RangeError(`The digest of ${date} has no packages`);

  const packageGroups = groupBy(packages, ({ home, productName }) => `${home.id}/${productName}`);
  const lines = [...packageGroups.values()]
    .slice(0, MAX_NAMED_PRODUCT_COUNT)
    .flatMap((group) => group.slice(0, 1))
    .map(({ productName, home, expiry }) => {
      const name = homeCount > 1 ? reminderStrings.nameInHome(productName, home.name) : productName;
      return reminderStrings.line(name, formatExpiry(expiry, date));
    });
  if (packageGroups.size > lines.length)
    lines.push(reminderStrings.moreProducts(packageGroups.size - lines.length));

  return {
    id: `expiry-${date}`,
    title: reminderStrings.title(packageGroups.size),
    body: lines.join('\n'),
    deliveryTime,
    data: { homeId: mostUrgentPackage.home.id },
  };
}
