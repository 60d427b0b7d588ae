import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

const PRINTED_DATE_FORMAT = 'dd.MM.yyyy';

export const SAMPLE_TRANSCRIPT = 'süt yumurta beyaz peynir bir buçuk kilo elma';

export const SAMPLE_NUTRITION_LABEL = `Enerji ve Besin Öğeleri 100 g için
Enerji 1912 kJ / 455 kcal
Yağ 15,0 g
Doymuş yağ 7,2 g
Karbonhidrat 71,0 g
Şekerler 21,5 g
Lif 2,8 g
Protein 7,6 g
Tuz 0,8 g`;

export function createSampleReceipt(now: Date): string {
  return `ÖRNEK MARKET GIDA TİC. LTD. ŞTİ.
ÇARŞI CAD. NO:12 KADIKÖY/İSTANBUL
TARİH: ${lightFormat(now, PRINTED_DATE_FORMAT)}
SAAT: ${lightFormat(now, 'HH:mm')}
FİŞ NO: 0042
2 AD X 42,50
T.YAGLI SUT 1L %1 *85,00
1,250 KG X 48,00
DOMATES %1 *60,00
YUMURTA 15LI %1 *109,90
BEYAZ PEYNIR 500G %1 *164,50
BULASIK DETERJANI %20 *72,00
TOPKDV *16,15
TOPLAM *491,40
KREDİ KARTI *491,40`;
}

export function createSampleDateStamp(now: Date): string {
  return `ÜT: ${lightFormat(addDays(now, -4), PRINTED_DATE_FORMAT)}
SKT: ${lightFormat(addDays(now, 10), PRINTED_DATE_FORMAT)}
PARTİ NO: A2417`;
}
