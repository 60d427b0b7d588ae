import type { LocalDate } from '../domain/calendar/local-date';
import type { StorageLocation } from '../domain/catalogue/storage-location';
import type { Expiry } from '../domain/stock/expiry';
import { formatExpiry } from './format-expiry';

export const locationNames: Record<StorageLocation, string> = {
  fridge: 'Buzdolabı',
  freezer: 'Dondurucu',
  pantry: 'Dolap',
};

const moved: Record<StorageLocation, string> = {
  fridge: 'Paket buzdolabına kondu',
  freezer: 'Paket dondurucuya kondu',
  pantry: 'Paket dolaba kondu',
};

export const storageStrings = {
  location: 'Paketin yeri',
  openedToggle: 'Açıldı',
  moved,
  opened: 'Paket açıldı',
  unopened: 'Paket açılmamış olarak işaretlendi',
  withNewDate: (message: string, expiry: Expiry, today: LocalDate) =>
    `${message}. ${formatExpiry(expiry, today)}.`,
  withSameDate: (message: string) => `${message}. Tarihi değişmedi.`,
  openedOn: (date: string) => `Açıldı: ${date}`,
  frozenOn: (date: string) => `Donduruldu: ${date}`,
  thawedOn: (date: string) => `Çözdürüldü: ${date}`,
  printedDate: (kind: string, date: string) => `Ambalajda ${kind} ${date}`,
  tooWarm: 'Daha soğukta saklanmalı; burada tarihinden önce bozulabilir.',
  reset: {
    label: 'Saklama bilgisini sıfırla',
    description: 'Yeri yanlış işaretlendiyse seçin; paket ilk tarihine döner.',
  },
  resetDone: 'Saklama bilgisi sıfırlandı',
};
