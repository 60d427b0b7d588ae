import { formatMoney } from './format-number';

export const receiptStrings = {
  scan: 'Fiş tara',
  instruction: 'Fişi çerçeveye sığdırın. Uzunsa üstten başlayıp parça parça çekin.',
  review: 'Fişi kontrol edin',
  totalUnread: 'Toplam güvenle okunamadı; fişten bakıp yazın.',
  refundWarning: {
    title: 'Bu bir iade ya da iptal fişine benziyor',
    message: 'İade harcama sayılmaz. Alışverişi daha önce kaydettiyseniz o kaydın tutarını düzeltin.',
  },
  duplicateTitle: 'Bu fiş zaten kayıtlı olabilir',
  duplicateMessage: (title: string, amountKurus: number) =>
    `Aynı gün için bir kayıt var: ${title}, ${formatMoney(amountKurus)}.`,
  saveAnyway: 'Yine de kaydet',
  saved: (amountKurus: number, stockedProductCount: number) =>
    `${formatMoney(amountKurus)} tutarındaki fiş kaydedildi${stockedProductCount > 0 ? `; ${stockedProductCount} ürün kilere işlendi` : ''}`,
  replacementTitle: 'Aynı alışveriş mi?',
  replacementMessage:
    'Aynı gün kilere eklerken harcama olarak yazdığınız ürünler var. Fiş bunları da içeriyorsa aynı harcama iki kez sayılır.',
  replaceMatches: 'Yalnızca fişte bulunanların yerine yaz',
  replaceAll: 'Evet, fişi bunların yerine yaz',
  keepAll: 'Hayır, ayrı alışveriş',
  discardConfirmation: {
    title: 'Fiş kaydedilmeden çıkılsın mı?',
    message: 'Okunan bilgiler silinir.',
    confirmLabel: 'Kaydetmeden çık',
    isDestructive: true,
  },
};
