import type { BarcodeCause } from '../domain/barcode/parse-barcode';
import type { DateCause } from '../domain/calendar/parse-date';
import type { MoneyCause } from '../domain/money/parse-money';
import type { DecimalCause } from '../domain/number/parse-decimal';
import type { QuantityCause } from '../domain/quantity/parse-quantity';

const decimal: Record<DecimalCause, string> = {
  empty: 'Bir sayı yazın. Örnek: 12,5',
  tooLong: 'Yazdığınız çok uzun. Örnek: 12,5',
  unrecognized: 'Yalnızca sayı yazın. Örnek: 12,5',
  ambiguous: 'Nokta binlik mi, ondalık mı belli değil. Örnek: 1500 ya da 1,5',
  negative: 'Değer eksi olamaz. Örnek: 12,5',
  zero: 'Değer sıfırdan büyük olmalı. Örnek: 12,5',
  tooLarge: 'Bu sayı çok büyük. Örnek: 12,5',
  tooPrecise: 'Virgülden sonra çok fazla basamak var. Örnek: 12,5',
};

const money: Record<MoneyCause, string> = {
  empty: 'Tutarı yazın. Örnek: 19,99',
  tooLong: 'Yazdığınız çok uzun. Örnek: 19,99',
  unrecognized: 'Tutar anlaşılamadı. Örnek: 19,99 ya da 1.234,56',
  ambiguous: 'Virgül binlik mi, kuruş mu belli değil. Örnek: 1250 ya da 1,25',
  negative: 'Tutar eksi olamaz. Örnek: 19,99',
  zero: 'Tutar sıfırdan büyük olmalı. Örnek: 19,99',
  tooLarge: 'Bu tutar çok büyük. Örnek: 1.234,56',
  tooPrecise: 'Kuruş en fazla iki basamaklı olur. Örnek: 19,99',
  foreignCurrency: 'Tutarı Türk lirası olarak yazın. Örnek: 19,99 TL',
};

const quantity: Record<QuantityCause, string> = {
  empty: 'Miktarı yazın. Örnek: 500 g',
  tooLong: 'Yazdığınız çok uzun. Örnek: 500 g',
  unrecognized: 'Miktar anlaşılamadı. Örnek: 500 g, 1,5 L ya da 6x200 ml',
  ambiguous: 'Virgül binlik mi, ondalık mı belli değil. Örnek: 1500 g ya da 1,5 g',
  negative: 'Miktar eksi olamaz. Örnek: 500 g',
  zero: 'Miktar sıfırdan büyük olmalı. Örnek: 500 g',
  tooLarge: 'Bu miktar çok büyük; birimi kontrol edin. Örnek: 1500 g',
  tooPrecise: 'Virgülden sonra çok fazla basamak var. Örnek: 0,75 kg',
  tooSmall: 'Bu miktar çok küçük; birimi kontrol edin. Örnek: 750 g ya da 0,75 kg',
  missingUnit: 'Birimi de yazın. Örnek: 500 g, 1 L ya da 6 adet',
  unknownUnit: 'Birim anlaşılamadı. Örnek: 500 g, 1 L ya da 6 adet',
};

const date: Record<DateCause, string> = {
  empty: 'Tarihi yazın. Örnek: 15.03.2027',
  tooLong: 'Yazdığınız çok uzun. Örnek: 15.03.2027',
  unrecognized: 'Tarih anlaşılamadı. Örnek: 15.03.2027 ya da 15 Mart',
  ambiguous: 'Bu tarih birkaç türlü okunabilir. Örnek: 15.03.2027',
  incomplete: 'Tarih eksik; gün, ay ve yılı yazın. Örnek: 15.03.2027',
  impossible: 'Takvimde böyle bir gün yok. Örnek: 15.03.2027',
  missingYear: 'Yılı da yazın. Örnek: 15.03.2027',
  tooEarly: 'Bu tarih çok eski; yılı kontrol edin. Örnek: 15.03.2027',
  tooLate: 'Bu tarih çok ileride; yılı kontrol edin. Örnek: 15.03.2027',
  inFuture: 'Tarih bugünden sonra olamaz. Örnek: bugün ya da dün',
  productionDate: 'Bu bir üretim tarihi; SKT ya da TETT yazın. Örnek: SKT 15.03.2027',
};

const barcode: Record<BarcodeCause, string> = {
  empty: 'Çizgilerin altındaki rakamları yazın. Örnek: 8690000000012',
  tooLong: 'Barkod çok uzun; çoğu 13 rakamdır. Örnek: 8690000000012',
  tooShort: 'Barkod çok kısa; çoğu 13 rakamdır. Örnek: 8690000000012',
  notDigits: 'Barkod yalnızca rakamlardan oluşur. Örnek: 8690000000012',
};

export const inputErrors = { decimal, money, quantity, date, barcode };
