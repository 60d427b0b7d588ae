import type { LocalDate } from '../domain/calendar/local-date';
import type { StockForecast } from '../domain/stock/forecast-stock';
import { formatRelativeDate } from './format-date';
import { locationNames } from './package-storage';

const INTERVAL_NAMES: Record<number, string> = { 1: 'her gün', 7: 'haftada bir', 14: 'iki haftada bir' };
const LOCATION_HINT = 'Bir paketin yerini ürün sayfasından değiştirebilirsiniz.';

/** `badgeDate` is the date that the row already shows, which is not repeated. */
function formatForecast(forecast: StockForecast, today: LocalDate, badgeDate?: LocalDate): string | null {
  switch (forecast.kind) {
    case 'learning':
      return 'öğreniyor';
    case 'runsOut':
      return `${formatRelativeDate(forecast.date, today)} biter`;
    case 'expiresFirst':
      if (forecast.expiry.date < today) return null;
      return forecast.expiry.date === badgeDate
        ? 'bitmeden tarihi dolar'
        : `bitmeden tarihi dolar (${formatRelativeDate(forecast.expiry.date, today)})`;
    case 'noUsableStock':
      return null;
  }
}

export const pantryStrings = {
  title: 'Kiler',
  scan: 'Tara',
  addByName: 'Barkodsuz ürün ekle',
  search: 'Ara',
  closeSearch: 'Aramayı kapat',
  searchField: 'Kilerde ara',
  filter: 'Gösterilen ürünler',
  filters: { all: 'Tümü', expiring: 'Tarihi yakın', finished: 'Bitenler', ...locationNames },
  appendCount: (label: string, itemCount?: number) => (itemCount ? `${label} ${itemCount}` : label),
  packageCount: (packageCount: number) => `${packageCount} paket`,
  forecast: formatForecast,
  purchaseInterval: (dayCount: number) => `${INTERVAL_NAMES[dayCount] ?? `${dayCount} günde bir`} alınıyor`,
  consume: (name: string) => `${name}: tüket`,
  finished: 'Bitti',
  restock: (name: string) => `${name}: paket ekle`,
  pendingLookups: (lookupCount: number) => `${lookupCount} barkod ilk fırsatta aranacak`,
  emptyStates: {
    all: { title: 'Kileriniz boş', message: 'Başlamak için bir ürün tarayın.' },
    expiring: {
      title: 'Tarihi yaklaşan ürün yok',
      message: 'Tarihi yaklaşan ya da geçen ürünler burada görünür.',
    },
    finished: { title: 'Biten ürün yok', message: 'Biten ürünleri buradan yeniden ekleyebilirsiniz.' },
    fridge: { title: 'Buzdolabında ürün yok', message: LOCATION_HINT },
    freezer: { title: 'Dondurucuda ürün yok', message: LOCATION_HINT },
    pantry: { title: 'Dolapta ürün yok', message: LOCATION_HINT },
    search: { title: 'Sonuç bulunamadı', message: 'Başka bir ad ya da marka deneyin.' },
  },
};
