import type { StockCheckAnswer } from '../domain/stock/stock-check';

const answers: Record<StockCheckAnswer, string> = {
  full: 'Dolu',
  half: 'Yarısı',
  low: 'Az kaldı',
  empty: 'Bitti',
  unchanged: 'Kayıt doğru',
};

export const stockCheckStrings = {
  title: 'Kiler sayımı',
  offer: (productCount: number) => `${productCount} ürünün miktarı değişmiş olabilir.`,
  start: 'Sayım yap',
  dismissOffer: 'Sayımı sonra hatırlat',
  progress: (position: number, totalCount: number) => `${position} / ${totalCount}`,
  question: (packageCount: number) =>
    packageCount > 1 ? `${packageCount} paketten ne kadar kaldı?` : 'Ne kadar kaldı?',
  recordedAmount: (remaining: string, size: string) => `Kayıtlı: ${remaining} / ${size}`,
  answers,
  skip: 'Atla',
  saved: (name: string, amount: string) => `${name}: ${amount} kaldı`,
  savedEmpty: (name: string) => `${name}: bitti`,
  completed: { title: 'Sayım tamamlandı', message: 'Yanıtladığınız ürünler en az bir hafta sorulmaz.' },
  upToDate: {
    title: 'Kileriniz güncel görünüyor',
    message: 'Birkaç gündür kaydı olmayan ürünler burada sorulur.',
  },
  close: 'Kilere dön',
};
