import type { LocalDate } from '../../domain/calendar/local-date';
import { isShopAssigned } from '../../domain/open-food-facts/is-shop-assigned';
import { isFoodCategory } from '../../domain/product/category';
import { getStorageProfile } from '../../domain/stock/storage-profile';
import { countMatchedPackages } from '../../domain/stocking/match-trip-packages';
import {
  createsPackage,
  getProposedExpiry,
  isIncluded,
  needsSizeCorrection,
  type StockingProposal,
} from '../../domain/stocking/stocking-proposal';
import { formatExpiry, formatProposedEstimate } from '../../i18n/format-expiry';
import { joinDetails } from '../../i18n/join-text';
import { stockingStrings } from '../../i18n/stocking';
import type { Tone } from '../../ui/theme/tones';

type ProposalBadge = { label: string; tone?: Tone };

function formatProposedExpiry(proposal: StockingProposal, today: LocalDate): string | null {
  const expiry = getProposedExpiry(proposal);
  if (!expiry) return null;
  if (proposal.draft.expiry) return formatExpiry(expiry, today);
  return formatProposedEstimate(expiry.date, getStorageProfile(proposal.product).storageLocation, today);
}

function formatTripMatches(proposal: StockingProposal): string {
  const matchedCount = countMatchedPackages(proposal.tripMatches);
  if (matchedCount < proposal.draft.packageCount) return stockingStrings.partlyStocked(matchedCount);
  return createsPackage(proposal) ? stockingStrings.replacesStocked : stockingStrings.alreadyStocked;
}

export function listProposalBadges(proposal: StockingProposal, today: LocalDate): ProposalBadge[] {
  if (!isIncluded(proposal)) return [{ label: stockingStrings.skipped }];

  const { draft, product, tripMatches } = proposal;
  const expiryText = formatProposedExpiry(proposal, today);
  const badges: ProposalBadge[] = [];
  if (!product.hasName) badges.push({ label: stockingStrings.giveName, tone: 'primary' });
  if (needsSizeCorrection(proposal)) badges.push({ label: stockingStrings.fixSize, tone: 'danger' });
  if (product.hasName && draft.scan && isShopAssigned(draft.scan.barcode)) {
    badges.push({ label: stockingStrings.checkWeighedGoods, tone: 'warning' });
  }
  if (tripMatches.length > 0) badges.push({ label: formatTripMatches(proposal), tone: 'primary' });

  // A package that stays keeps its own date.
  if (!createsPackage(proposal) && draft.expiry === null) return badges;
  if (expiryText) badges.push({ label: joinDetails([expiryText, stockingStrings.change]) });
  else if (product.hasName && isFoodCategory(product.category))
    badges.push({ label: stockingStrings.addDate });
  return badges;
}
