export const navigationStrings = {
  tabs: {
    pantry: 'Kiler',
    shoppingList: 'Liste',
    expenses: 'Harcama',
    health: 'Sağlık',
    settings: 'Ayarlar',
  },
  renderError: {
    title: 'Bu ekran açılamadı',
    message: 'Kayıtlı verileriniz yerinde. Yeniden deneyebilirsiniz.',
  },
  linkFailed: 'Bağlantıyı açacak bir uygulama bulunamadı.',
  notFound: { title: 'Bulunamadı', message: 'Aradığınız kayıt silinmiş ya da bağlantı hatalı olabilir.' },
};
