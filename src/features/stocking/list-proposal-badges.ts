import type { LocalDate } from '../../domain/calendar/local-date';
import { isShopAssigned } from '../../domain/open-food-facts/is-shop-assigned';
import { isFoodCategory } from '../../domain/product/category';
import { countMatchedPackages } from '../../domain/stocking/match-trip-packages';
import {
  getProposedExpiry,
  hasConvertibleSize,
  isIncluded,
  type StockingProposal,
} from '../../domain/stocking/stocking-proposal';
import { formatExpiry } from '../../i18n/format-expiry';
import { joinDetails } from '../../i18n/join-text';
import { stockingStrings } from '../../i18n/stocking';
import type { Tone } from '../../ui/theme/tones';

type ProposalBadge = { label: string; tone?: Tone };

export function listProposalBadges(proposal: StockingProposal, today: LocalDate): ProposalBadge[] {
  if (!isIncluded(proposal)) return [{ label: stockingStrings.skipped }];

  const { draft, product, tripMatches } = proposal;
  const matchedCount = countMatchedPackages(tripMatches);
  const expiry = getProposedExpiry(proposal);
  const badges: ProposalBadge[] = [];
  if (!product.hasName) badges.push({ label: stockingStrings.giveName, tone: 'primary' });
  if (!hasConvertibleSize(proposal)) badges.push({ label: stockingStrings.fixSize, tone: 'danger' });
  if (product.hasName && draft.scan && isShopAssigned(draft.scan.barcode)) {
    badges.push({ label: stockingStrings.checkWeighedGoods, tone: 'warning' });
  }
  if (matchedCount > 0) {
    badges.push({ label: stockingStrings.alreadyStocked(matchedCount, draft.packageCount), tone: 'primary' });
  }

  // A package that stays keeps its own date.
  const addsPackage = matchedCount < draft.packageCount || tripMatches.some(({ isReplaced }) => isReplaced);
  if (!addsPackage && draft.expiry === null) return badges;
  if (expiry) badges.push({ label: joinDetails([formatExpiry(expiry, today), stockingStrings.change]) });
  else if (product.hasName && isFoodCategory(product.category))
    badges.push({ label: stockingStrings.addDate });
  return badges;
}
