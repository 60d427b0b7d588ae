export const undoHistoryStrings = {
  title: 'Son işlemler',
  subtitle: 'Yanlışlıkla yaptığınızı geri alın',
  undoLatest: 'Son işlemi geri al',
  note: 'İşlemler sondan başa doğru geri alınır. Uygulama kapanınca ya da veri aktarılınca liste boşalır.',
  empty: {
    title: 'Geri alınacak işlem yok',
    message: 'Ekledikleriniz, tükettikleriniz ve sildikleriniz, uygulama açık kaldıkça burada listelenir.',
  },
  spokenHint: 'İşlemleri daha sonra da geri alabilirsiniz: Ayarlar, Son işlemler.',
};
