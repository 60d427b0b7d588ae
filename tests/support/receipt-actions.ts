import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { textCaptureStrings } from '../../src/i18n/text-capture';
import { pressButton } from './user-actions';

/** ₺200 on 2027-01-08: ₺70 of dairy after a discount, ₺60 of produce and ₺70 of cleaning. */
export const RECEIPT_ROWS = [
  'YILDIZ MARKET TİC.LTD.ŞTİ.',
  'TARİH: 08.01.2027',
  'SAAT: 10:15',
  'FİŞ NO: 0017',
  'T.YAGLI SUT 1L %1 *80,00',
  'İNDİRİM %1 *-10,00',
  '1,250 KG X 48,00',
  'DOMATES %1 *60,00',
  'BULASIK DETERJANI %20 *70,00',
  'TOPKDV *12,95',
  'TOPLAM *200,00',
  'KREDİ KARTI *200,00',
];

/** Returns a receipt of `itemCount` items for ₺1 each: `MAKARNA 200G`, `MAKARNA 201G` and so on. */
export function buildReceiptRows(itemCount: number): string[] {
  const itemRows = Array.from({ length: itemCount }, (_, index) => `MAKARNA ${200 + index}G %1 *1,00`);
  return ['YILDIZ MARKET', 'TARİH: 08.01.2027', ...itemRows, `TOPLAM *${itemCount},00`];
}

/** Opens the camera from the Expenses tab and takes one photo of `rows`. */
export async function scanReceipt(services: FakeServices, rows = RECEIPT_ROWS): Promise<void> {
  services.textRecognizer.setResult(rows.join('\n'));
  await pressButton('Fiş tara');
  await pressButton(textCaptureStrings.takePhoto);
}
