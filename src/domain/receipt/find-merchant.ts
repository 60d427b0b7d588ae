import { normalizeSearchText } from '../text/normalize-search-text';
import { CHAIN_STORES } from './chain-stores';
import type { ReceiptRow } from './read-rows';
import { isRefundTitle } from './refund-title';

const MAX_HEADER_ROW_COUNT = 8;
const MAX_NAME_WORD_COUNT = 3;

const BOILERPLATE =
  /tesekk|hos ?geldin|bekleriz|ars[il]v|fatura|bilgi fis|mali deger|kodu ?:|adi ?:|nushasi|^\W*satis(?: fisi)?\W*$/;
const ADDRESS_OR_DATE =
  /\b(?:mah|mh|mahallesi|cad|cd|caddesi|sk|sok|sokak|bulv|blv|bulvari|no|tel|vd|v\.d|tarih|saat)\b|\d{4}|\//;
/** The legal form and the lines of business, which follow the name that customers know. */
const COMPANY_WORD =
  /^(?:san|sanayi|tic|ltd|limited|sti|a|as|anonim|ins|tur|turz|turizm|paz|pazarlama|ic|ith|ihr|magazacilik|perakende|hizm|islt|isletmeciligi|akary)$/;

function findChain(rows: ReceiptRow[]): string | null {
  return (
    CHAIN_STORES.find(([, pattern]) => rows.some(({ foldedText }) => pattern.test(foldedText)))?.[0] ?? null
  );
}

/** Recognizers often drop the dot of `İ`, so vowel harmony decides whether an `I` is `ı` or `i`. */
function capitalizeWord(word: string, areDotsRecognized: boolean): string {
  if (!/[aeiou]/.test(normalizeSearchText(word))) return word;
  const dotlessPattern =
    areDotsRecognized && !/[EİiÖÜ]/.test(word) ? /I/g : /(?<=[AOU][^EİiÖÜ]*)I|(?<=^G)I(?=DA)/g;
  const lowerCaseWord = word.replace(dotlessPattern, 'ı').replaceAll('İ', 'i').toLowerCase();
  return word.charAt(0).replace('i', 'İ').toUpperCase() + lowerCaseWord.slice(1);
}

function shortenName(printedName: string): string {
  const words = printedName
    .split(/[ .,]+/)
    .filter(Boolean)
    .slice(0, MAX_NAME_WORD_COUNT);
  const companyWordIndex = words.findIndex(
    (word, index) => index > 0 && COMPANY_WORD.test(normalizeSearchText(word)),
  );
  return words
    .slice(0, companyWordIndex < 0 ? undefined : companyWordIndex)
    .map((word) => capitalizeWord(word, /[İŞĞ]/.test(printedName)))
    .join(' ')
    .replace(/ Ve$/, '')
    .replace(' Ve ', ' ve ');
}

/** Returns a short display name: that of a known chain, or else the trade name printed above the address. */
export function findMerchant(rows: ReceiptRow[]): string | null {
  const topRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const firstPriceIndex = topRows.findIndex(({ priceKurus }) => priceKurus !== null);
  const headerRows = topRows.slice(0, firstPriceIndex < 0 ? undefined : firstPriceIndex);
  // A shop in a mall that is named after a chain prints that name in its address.
  const chainName =
    findChain(headerRows.filter(({ foldedText }) => !/\bavm\b/.test(foldedText))) ??
    findChain(rows.filter(({ foldedText }) => /\.com|\ba\.s\b/.test(foldedText)));
  if (chainName) return chainName;

  const nameRow = headerRows.find(
    (row) => /[a-z]{3}/.test(row.foldedText) && !BOILERPLATE.test(row.foldedText) && !isRefundTitle(row),
  );
  if (!nameRow || nameRow.labelKind !== null || ADDRESS_OR_DATE.test(nameRow.foldedText)) return null;
  return shortenName(nameRow.name) || null;
}
