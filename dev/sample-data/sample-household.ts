import type { DateKind } from '../../src/domain/calendar/date-kind';
import type { ConsumptionOutcome } from '../../src/domain/stock/consumption';

type Purchase = [daysAgo: number, packageCount: number, sizeText: string, priceKurus: number];
type ShelfLife = [dayCount: number, kind: DateKind];
/** `amount` is in the package's unit: g, ml or pieces. */
type Usage = [amount: number, intervalDays: number, outcome: ConsumptionOutcome];

/** A product is bought again when it runs out, unless that happens in the last two days. */
export type SampleProduct = [
  name: string,
  purchase: Purchase,
  shelfLife: ShelfLife | null,
  usage: Usage | null,
];

/** A name that the product server's samples lack is stocked without a barcode. */
export const SAMPLE_HOUSEHOLD: SampleProduct[] = [
  ['Yarım Yağlı Süt', [26, 3, '1 L', 42_50], [30, 'bestBefore'], [200, 1, 'eaten']],
  ['Kaymaksız Yoğurt', [26, 1, '1,5 kg', 118_00], [10, 'useBy'], [180, 1, 'eaten']],
  ['Tam Yağlı Beyaz Peynir', [27, 1, '500 g', 164_50], [25, 'useBy'], [50, 1, 'eaten']],
  ['Gezen Tavuk Yumurtası', [20, 1, '15 adet', 109_90], [21, 'bestBefore'], [1, 1, 'eaten']],
  ['Tereyağı', [12, 1, '250 g', 142_00], [60, 'bestBefore'], [12, 1, 'eaten']],
  ['Dana Kangal Sucuk', [16, 1, '250 g', 235_00], [15, 'useBy'], [60, 7, 'eaten']],
  ['Ayçiçek Yağlı Ton Balığı', [18, 2, '320 g', 149_00], [700, 'bestBefore'], [160, 8, 'eaten']],
  ['Tam Buğday Ekmeği', [28, 1, '500 g', 45_00], [4, 'bestBefore'], [170, 1, 'eaten']],
  ['Burgu Makarna', [24, 4, '500 g', 24_75], [540, 'bestBefore'], [110, 3, 'eaten']],
  ['Pilavlık Bulgur', [25, 2, '1 kg', 48_50], [400, 'bestBefore'], [100, 3, 'eaten']],
  ['Baldo Pirinç', [26, 1, '2,5 kg', 245_00], [500, 'bestBefore'], [100, 3, 'eaten']],
  ['Natürel Sızma Zeytinyağı', [26, 1, '750 ml', 329_00], [450, 'bestBefore'], [25, 1, 'eaten']],
  ['Domates Salçası', [21, 1, '830 g', 74_90], [300, 'bestBefore'], [40, 2, 'used']],
  ['Siyah Sele Zeytini', [17, 1, '400 g', 124_00], [180, 'bestBefore'], [25, 1, 'eaten']],
  ['Süzme Çiçek Balı', [22, 1, '460 g', 210_00], [600, 'bestBefore'], [20, 2, 'eaten']],
  ['Tahin', [2, 1, '300 g', 96_00], [360, 'bestBefore'], null],
  ['Kakaolu Fındık Kreması', [19, 1, '350 g', 112_50], [240, 'bestBefore'], [45, 4, 'eaten']],
  ['Pötibör Bisküvi', [14, 3, '175 g', 22_50], [200, 'bestBefore'], [40, 2, 'eaten']],
  ['Doğal Maden Suyu', [9, 2, '1200 ml', 54_00], [300, 'bestBefore'], [200, 2, 'eaten']],
  ['Siyah Çay', [27, 1, '1 kg', 265_00], [600, 'bestBefore'], [20, 1, 'used']],
  ['Dondurulmuş Bezelye', [10, 2, '450 g', 52_00], [330, 'bestBefore'], [225, 9, 'used']],
  ['Limonlu Bulaşık Deterjanı', [23, 1, '750 ml', 72_00], null, [50, 2, 'used']],
  ['Domates', [17, 1, '2 kg', 96_00], [7, 'estimated'], [300, 1, 'used']],
  ['Elma', [6, 1, '1,5 kg', 67_50], [21, 'estimated'], [160, 1, 'eaten']],
  ['Maydanoz', [8, 1, '1 adet', 15_00], [6, 'estimated'], [1, 7, 'discarded']],
];
