import type { LocalDate } from '../domain/calendar/local-date';
import type { StockForecast } from '../domain/stock/forecast-stock';
import { formatRelativeDate } from './format-date';

function formatForecast(forecast: StockForecast, today: LocalDate): string | null {
  switch (forecast.kind) {
    case 'learning':
      return 'öğreniyor';
    case 'runsOut':
      return `${formatRelativeDate(forecast.date, today)} biter`;
    case 'expiresFirst':
      return forecast.expiry.date < today
        ? null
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
  filters: { all: 'Tümü', expiring: 'Tarihi yakın', finished: 'Bitenler' },
  appendCount: (label: string, itemCount: number | null) => (itemCount ? `${label} ${itemCount}` : label),
  packageCount: (packageCount: number) => `${packageCount} paket`,
  forecast: formatForecast,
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
    search: { title: 'Sonuç bulunamadı', message: 'Başka bir ad ya da marka deneyin.' },
  },
};
