export const stockingStrings = {
  addPackages: (packageCount: number) => `${packageCount} paketi kilere ekle`,
  addProducts: (productCount: number) =>
    productCount === 0 ? 'Eklenecek ürün yok' : `${productCount} ürünü kilere ekle`,
  packagesAdded: (packageCount: number) => `${packageCount} paket kilere işlendi`,
  productsAdded: (productCount: number) => `${productCount} ürün kilere işlendi`,
  packageCount: (name: string) => `${name}, paket sayısı`,
  change: 'değiştir',
  addDate: 'Tarih ekle',
  skipped: 'Eklenmeyecek',
  checkWeighedGoods: 'Adı ve miktarı kontrol edin',
  fixSize: 'Miktarı düzeltin',
  sizeNeeded: (name: string) => `${name}: miktar kilerdeki birime çevrilemedi. Düzeltince hepsi eklenebilir.`,
  alreadyStocked: 'Zaten kilerde, eklenmez',
  replacesStocked: 'Zaten kilerde, güncellenir',
  partlyStocked: (matchedCount: number) => `${matchedCount} paketi zaten kilerde`,

  giveName: 'Ad ver',
  lookupStatuses: {
    searching: 'Aranıyor',
    offline: 'Bağlantı gelince aranacak',
    notFound: 'Adı bulunamadı',
  },
  removed: 'Ürün okutulanlardan çıkarıldı',
  clearBatch: 'Okutulanları temizle',
  batchCleared: 'Okutulanlar temizlendi',

  editDraft: 'Eklenecek ürün',
  changeProduct: 'Değiştir',
  changeProductLabel: 'Ürünü değiştir',
  printedName: (name: string) => `Fişte: ${name}`,

  addByName: 'Barkodsuz ürün ekle',
  chooseProduct: 'Bu hangi ürün?',
  productName: 'Ürün adı',
  namePlaceholder: 'Örnek: 2 kilo domates, 15 yumurta',
  nameHint: 'Birkaç ürünü birlikte yazabilir ya da söyleyebilirsiniz.',
  continue: 'Devam',
  addAsOneProduct: 'Hepsi tek bir ürünün adı',

  moveToPantry: 'Kilere aktar',
  stockReceipt: 'Ürünleri kilere de ekle',
  productCount: (productCount: number) => `${productCount} ürün`,
};
