export const leftoverStrings = {
  title: 'Önce bunları tüket',
  productCount: (productCount: number) => `${productCount} ürün`,
  predictedGroup: 'Bu hızla bitmeden tarihi dolacaklar',
  unknownRateGroup: 'Tarihi yakın olanlar',
  leftoverAmount: (amount: string) => `yaklaşık ${amount} artar`,
  allLeftOver: 'tamamı artar',
  emptyState: {
    title: 'Acelesi olan ürün yok',
    message: 'Bitmeden tarihi dolacak paketler burada görünür.',
  },
};
