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
  notFound: { title: 'Bulunamadı', message: 'Aradığınız kayıt silinmiş ya da bağlantı hatalı olabilir.' },
};
