import type { Unit } from '../domain/quantity/quantity';
import { formatNumber } from './format-number';

export const formStrings = {
  optional: 'İsteğe bağlı',
  nameRequired: 'Bir ad yazın.',
  tooLong: (maxLength: number) => `En fazla ${formatNumber(maxLength)} karakter yazabilirsiniz.`,
  pickFromCalendar: (label: string) => `${label}: takvimden seç`,
  unit: 'Birim',
  useUnit: {
    g: 'Bu ürünün miktarını g ya da kg olarak yazın.',
    ml: 'Bu ürünün miktarını ml ya da L olarak yazın.',
    pcs: 'Bu ürünün miktarını adet olarak yazın.',
  },
  amountTooSmall: 'Bu miktar çok küçük; birimi kontrol edin.',
  pieceSize: (unit: Unit) => `Bir adedi kaç ${unit === 'ml' ? 'mililitre' : 'gram'}?`,
  pieceSizeHint: 'Birimi çevirmek için bir kez sorulur.',
  discardConfirmation: {
    title: 'Kaydetmeden çıkılsın mı?',
    message: 'Bu formda yaptığınız değişiklikler silinir.',
    confirmLabel: 'Kaydetmeden çık',
    isDestructive: true,
  },
};
