import type { Expense, ExpenseCategory } from '../domain/expenses/expense';
import { formatMoney } from './format-number';
import { formatPercent, formatWholeLira } from './format-rounded';
import { categoryNames } from './vocabulary';

export const expenseCategoryNames: Record<ExpenseCategory, string> = {
  groceries: 'Market',
  dining: 'Dışarıda yemek',
  ...categoryNames,
};

export function formatExpenseTitle({ merchantName, note, category }: Expense): string {
  return merchantName ?? note ?? expenseCategoryNames[category];
}

function describeChange(changeFraction: number, isMonthRunning: boolean): string {
  if (Math.abs(changeFraction) < 0.005) {
    return isMonthRunning ? 'Geçen ayın aynı dönemiyle aynı düzeyde' : 'Önceki ayla aynı düzeyde';
  }
  const change = `${formatPercent(Math.abs(changeFraction))} daha ${changeFraction > 0 ? 'fazla' : 'az'}`;
  return isMonthRunning ? `Geçen ayın aynı döneminden ${change}` : `Önceki aydan ${change}`;
}

export const expenseStrings = {
  title: 'Harcamalar',
  previousMonth: 'Önceki ay',
  nextMonth: 'Sonraki ay',
  total: 'Toplam',
  categoryChart: (totalKurus: number) =>
    `Kategorilere göre harcama grafiği, toplam ${formatMoney(totalKurus)}`,
  describeChange,
  emptyTitle: 'Bu aya ait harcama yok',
  emptyMessage: 'Bir fiş tarayın ya da tutarı kendiniz yazın.',
  trend: '12 aylık seyir',
  monthlyAverage: (amountKurus: number) => `Önceki ayların ortalaması ${formatWholeLira(amountKurus)}`,
  discardedFood: 'Atılan gıda',
  noDiscardedFood: 'İsraf yok',
  unknownCost: 'Bilinmiyor',
  unpricedPackages: (packageCount: number) => `${packageCount} paketin fiyatı girilmemiş`,
  atPurchasePrice: 'Alış fiyatıyla',
  itemCount: (itemCount: number) => `${itemCount} ürün`,
  sources: { manual: null, package: 'kilerden', receipt: 'fişten' },

  add: 'Harcama ekle',
  edit: 'Harcamayı düzenle',
  delete: 'Harcamayı sil',
  saveWithPreset: 'Nerede? Dokununca kaydedilir',
  saveAs: (merchantName: string) => `${merchantName} harcaması olarak kaydet`,
  merchantPresets: {
    market: 'Market',
    streetMarket: 'Pazar',
    greengrocer: 'Manav',
    butcher: 'Kasap',
    bakery: 'Fırın',
    restaurant: 'Lokanta',
  },
  details: 'Tarih, kategori ve not',
  added: (amountKurus: number) => `${formatMoney(amountKurus)} harcama eklendi`,
  edited: 'Harcama güncellendi',
  deleted: 'Harcama silindi',
};

export const expenseFormStrings = {
  amount: 'Tutar (₺)',
  date: 'Tarih',
  today: 'Bugün',
  yesterday: 'Dün',
  futureDate: 'Harcamanın tarihi bugünden sonra olamaz.',
  merchantName: 'Yer',
  category: 'Kategori',
  selectedCategory: (category: ExpenseCategory) => `Kategori: ${expenseCategoryNames[category]}`,
  note: 'Not',
  items: 'Fişteki ürünler',
  unnamedItem: 'Adı okunamadı',
  discount: 'İndirim',
  splitHint: 'Harcama, ürünlerin kategorilerine bölünür. Kategoriyi değiştirmek için ürüne dokunun.',
  itemsDoNotAddUp: 'Ürünlerin toplamı tutarla uyuşmuyor',
  notSplit: (itemSumKurus: number) =>
    `Okunan ürünlerin toplamı ${formatMoney(itemSumKurus)}. Harcama bölünmeden Market kategorisine yazılır.`,
};

export const budgetStrings = {
  title: 'Aylık bütçe',
  amount: 'Aylık bütçe (₺)',
  hint: 'Her ay için geçerlidir. Kaldırmak için boş bırakın.',
  set: 'Belirle',
  remaining: (amountKurus: number) => `${formatMoney(amountKurus)} kaldı`,
  exceeded: (amountKurus: number) => `${formatMoney(amountKurus)} aşıldı`,
  saved: 'Bütçe kaydedildi',
  removed: 'Bütçe kaldırıldı',
};

export const expenseExportStrings = {
  title: 'Excel için dışa aktar',
  message: 'Hangi harcamalar CSV dosyasına yazılsın?',
  allExpenses: 'Tüm harcamalar',
  writing: 'Dosya hazırlanıyor…',
  nothingToExport: 'Dışa aktarılacak harcama yok.',
  failed: 'Dosya paylaşılamadı. Telefonda boş yer olduğundan emin olup yeniden deneyin.',
  fileName: (month: string | null) => `harcamalar-${month ?? 'tumu'}.csv`,
  columns: ['Tarih', 'Yer', 'Kategori', 'Tutar (TL)', 'Not'],
};

export const packageExpenseStrings = {
  offer: 'Harcamalara da ekle',
  tripRecorded: 'O gün için kayıtlı bir alışveriş var. Bu ürün ona dahilse yeniden eklemeyin.',
};
