import type { ReceiptRow } from './read-rows';

const REFUND_WORD = '(?:[il1]ade(?:si)?|[il1]ptali?)';
const DOCUMENT_TITLE = new RegExp(
  String.raw`^\W*(?:${REFUND_WORD} (?:fisi|faturasi|belgesi)|(?:fis|belge|satis) ${REFUND_WORD}|gider pusulasi)\W*$`,
);
/** A bank's slip names the kind of transaction above its amount. */
const SLIP_TITLE = new RegExp(
  String.raw`^\W*(?:(?:esleni[kg]li|esleniksiz|taksitli|kismi|kredi karti|islem(?: tipi| turu)?) ?:? ?)?${REFUND_WORD}(?: islemi)?\W*$`,
);
const SLIP_AMOUNT = new RegExp(String.raw`^\W*${REFUND_WORD} tutari?\b`);

export function isRefundTitle({ foldedText }: ReceiptRow): boolean {
  return DOCUMENT_TITLE.test(foldedText) || SLIP_TITLE.test(foldedText);
}

/** Below the first price, a bare `İADE` or `İPTAL` voids one item or belongs to the shop's return policy. */
export function hasRefundTitle(rows: ReceiptRow[]): boolean {
  const firstPriceIndex = rows.findIndex(({ priceKurus }) => priceKurus !== null);
  const headerRows = firstPriceIndex < 0 ? rows : rows.slice(0, firstPriceIndex);
  return (
    headerRows.some(isRefundTitle) ||
    SLIP_AMOUNT.test(rows[firstPriceIndex]?.foldedText ?? '') ||
    rows.some(({ foldedText }) => DOCUMENT_TITLE.test(foldedText))
  );
}
