import { calculateEditDistance, isWithinEditDistance } from '../ocr/edit-distance';
import { normalizeSearchText } from '../text/normalize-search-text';

export type LabelKind =
  | 'total'
  /** Where it is printed, it overrides `total`, which can then exclude VAT or discounts. */
  | 'grandTotal'
  | 'subtotal'
  | 'vatTotal'
  | 'discountTotal'
  | 'cash'
  | 'card'
  | 'change'
  /** The amount on the bank's slip, which is printed below the receipt. */
  | 'slip'
  /** Loyalty points, balances, savings and other figures that are not part of the purchase. */
  | 'notice';

/** Whole labels, which are matched within an edit distance. The first of equally near ones wins. */
const KINDS_BY_LABEL: [string, LabelKind][] = [
  ['topkdv', 'vatTotal'],
  ['toplamkdv', 'vatTotal'],
  ['kdvtoplam', 'vatTotal'],
  ['kdvtutari', 'vatTotal'],
  ['toplam', 'total'],
  ['toplamtutar', 'total'],
  ['fistoplami', 'total'],
  ['geneltoplam', 'grandTotal'],
  ['kdvlitoplam', 'total'],
  ['kdvdahiltutar', 'total'],
  ['odenecektutar', 'grandTotal'],
  ['odenecekkdvdahiltutar', 'grandTotal'],
  ['aratoplam', 'subtotal'],
  ['bruttoplam', 'subtotal'],
  ['indirimtoplami', 'discountTotal'],
  ['toplamindirim', 'discountTotal'],
  ['toplamiskonto', 'discountTotal'],
  ['nakit', 'cash'],
  ['kredi', 'card'],
  ['kredikarti', 'card'],
  ['paraustu', 'change'],
  ['tutar', 'slip'],
];

const KINDS_BY_PATTERN: [RegExp, LabelKind][] = [
  [
    /puan|bakiye|kazan(?:ilan|di|cin)|kullanilabilir|fisinizde|tasarruf|matrah|^(?:saat|tarih|tel|ver|fisno)$/,
    'notice',
  ],
  [/odenecek|^genelt|^gtoplam|^grandtotal|kdvdahiltoplam|vergilerdahil|^nett(?:oplam|utar)/, 'grandTotal'],
  [/^malhizmet|^aratop|^subtotal/, 'subtotal'],
  [/^(?:top[a-z]{0,3}|hesaplanan)?k[do][vuy](?:tutari?)?$/, 'vatTotal'],
  [/^(?:top|total|(?:satis|hesap|adisyon|fatura|siparis)toplami?)$/, 'total'],
  [/^nakit|^alinanpara|^(?:pesin|cash)$/, 'cash'],
  [
    /kredi|banka|kart[il]?$|pos$|ceki$|multinet|sodexo|pluxee|edenred|setcard|^ticket|^odenen|^visa|^master/,
    'card',
  ],
  [/^(?:pustu|change)$/, 'change'],
  [/(?:satis|islem|odeme)tutari$/, 'slip'],
];

function getAllowedEditCount(label: string): number {
  return Math.floor((label.length + 3) / 5);
}

function findNearestKind(letters: string): LabelKind | undefined {
  return KINDS_BY_LABEL.filter(([label]) => isWithinEditDistance(letters, label, getAllowedEditCount(label)))
    .map(([label, kind]) => ({ kind, distance: calculateEditDistance(letters, label) }))
    .sort((first, second) => first.distance - second.distance)[0]?.kind;
}

/** Returns `null` when `labelText` is not one of the labels that follow the items. */
export function classifyLabel(labelText: string): LabelKind | null {
  const letters = normalizeSearchText(labelText)
    .replace(/(?<=[a-z])0(?=[a-z])/g, 'o')
    .replace(/\btl\b|[^a-z]/g, '');
  return KINDS_BY_PATTERN.find(([pattern]) => pattern.test(letters))?.[1] ?? findNearestKind(letters) ?? null;
}
