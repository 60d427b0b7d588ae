import { normalizeSearchText } from '../text/normalize-search-text';
import { matchesPrice } from './find-unit-pricing';
import type { ItemDraft } from './read-items';
import { type ReceiptItem, sumPricesKurus } from './receipt';

const BAG_WORD = /(?:pose(?:t[il1]?m?)?|alisveris (?:pos|canta[a-z]*))(?![a-z])/;
const BAGGED_PRODUCT_WORD = /\b(?:cop|cay|buzdo|buz\b|firin|demlik|bardak|suzen|kilitli|saklama|dondur)/;

/** Another reading of one item's price. A price of 0 means that the row is not an item. */
type Correction = { draft: ItemDraft; priceKurus: number; changeKurus: number };

function listCorrections(draft: ItemDraft, hasVatRates: boolean): Correction[] {
  const { priceKurus: readKurus, unitPricing } = draft;
  if (readKurus === null) return [];
  const prices: number[] = [];
  if (unitPricing && unitPricing.totalKurus !== readKurus) prices.push(unitPricing.totalKurus);
  // The star can be read as a leading digit.
  if (!draft.hasStar && readKurus >= 1000) prices.push(Number(String(readKurus).slice(1)));
  // A discount can be a notice of savings that the price above it already includes.
  if (draft.name === '' || readKurus < 0 || (hasVatRates && draft.vatPercent === null)) prices.push(0);
  return [...new Set(prices)].map((priceKurus) => ({
    draft,
    priceKurus,
    changeKurus: priceKurus - readKurus,
  }));
}

/** Returns the only correction, or else the only two, that change the sum by `differenceKurus`. */
function findCorrections(drafts: ItemDraft[], differenceKurus: number): Correction[] {
  const hasVatRates = drafts.some(({ vatPercent }) => vatPercent !== null);
  const corrections = drafts.flatMap((draft) => listCorrections(draft, hasVatRates));
  const singles = corrections.filter(({ changeKurus }) => changeKurus === differenceKurus);
  if (singles.length > 0) return singles.length === 1 ? singles : [];

  const draftByChange = new Map(corrections.map(({ draft, changeKurus }) => [changeKurus, draft]));
  const pairMembers = corrections.filter(
    ({ draft, changeKurus }) => (draftByChange.get(differenceKurus - changeKurus) ?? draft) !== draft,
  );
  return pairMembers.length === 2 ? pairMembers : [];
}

function correctPrices(drafts: ItemDraft[], totalKurus: number): ItemDraft[] {
  const differenceKurus = totalKurus - sumPricesKurus(drafts);
  if (differenceKurus === 0) return drafts;
  if (differenceKurus > 0 && drafts.filter(({ priceKurus }) => priceKurus === null).length === 1) {
    return drafts.map((draft) => ({ ...draft, priceKurus: draft.priceKurus ?? differenceKurus }));
  }
  const corrections = findCorrections(drafts, differenceKurus);
  return drafts.map((draft) => ({
    ...draft,
    priceKurus: corrections.find((correction) => correction.draft === draft)?.priceKurus ?? draft.priceKurus,
  }));
}

function getItemKind(name: string, priceKurus: number): ReceiptItem['kind'] {
  if (priceKurus < 0) return 'discount';
  const foldedName = normalizeSearchText(name);
  return BAG_WORD.test(foldedName) && !BAGGED_PRODUCT_WORD.test(foldedName) ? 'bag' : 'product';
}

/** Fills in and corrects prices where the quantity row or the total determines them. Items without one are dropped. */
export function reconcileItems(drafts: ItemDraft[], totalKurus: number | null): ReceiptItem[] {
  const pricedDrafts = drafts.map((draft) => ({
    ...draft,
    priceKurus: draft.priceKurus ?? draft.unitPricing?.totalKurus ?? null,
  }));
  const correctedDrafts = totalKurus === null ? pricedDrafts : correctPrices(pricedDrafts, totalKurus);
  return correctedDrafts.flatMap(({ name, priceKurus, vatPercent, unitPricing }) => {
    if (!priceKurus) return [];
    const confirmedPricing = unitPricing && matchesPrice(unitPricing, priceKurus) ? unitPricing : null;
    return {
      name,
      priceKurus,
      kind: getItemKind(name, priceKurus),
      quantity: confirmedPricing?.quantity ?? null,
      unitPriceKurus: confirmedPricing?.unitPriceKurus ?? null,
      vatPercent,
    };
  });
}
