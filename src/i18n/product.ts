import type { DateKind } from '../domain/calendar/date-kind';

const RUN_OUT_LABEL = 'Tahmini bitiş';
const EXPIRY_LABELS: Record<DateKind, string> = {
  useBy: 'Son kullanma',
  bestBefore: 'TETT',
  estimated: 'Tahmini son gün',
};

export const forecastStrings = {
  learning: { label: RUN_OUT_LABEL, value: 'Öğreniyor', caption: '2 kullanım gerekir' },
  noUsableStock: { label: EXPIRY_LABELS.useBy, value: 'Geçti', caption: 'Tüketmeyin' },
  runsOut: (date: string, dailyAmount: string) => ({
    label: RUN_OUT_LABEL,
    value: date,
    caption: `Günde ${dailyAmount}`,
  }),
  expiresFirst: (kind: DateKind, date: string, isPast: boolean) => ({
    label: EXPIRY_LABELS[kind],
    value: date,
    caption: isPast ? 'Tarihi geçti' : 'Bu hızla bitmez',
  }),
};

export const productStrings = {
  remaining: 'Kalan',
  outOfStock: 'Bu ürün kilerde yok',
  packages: 'Paketler',
  addPackage: 'Paket ekle',
  packageLabel: (size: string, remaining: string) => `${size} paket, kalan ${remaining}`,
  packageGroup: (packageCount: number, remaining: string) => `${packageCount} × ${remaining}`,
  identicalPackages: (packageCount: number) => `aynısından ${packageCount} tane`,
  oneOfPackages: (packageCount: number) => `${packageCount} paketten biri`,
  purchasedOn: (date: string) => `Alış: ${date}`,
  consumePackage: 'Bu paketten tüket',
  deletePackage: {
    label: 'Paketi sil',
    description: 'Yanlış eklendiyse silin; tüketim ya da israf sayılmaz.',
  },
  packageDeleted: 'Paket silindi',
  per100: (unit: string) => `100 ${unit} için`,
  typicalPer100: (unit: string) => `100 ${unit} için tipik değerler`,
  unknown: 'bilinmiyor',
  nutrientsUnknown: 'Besin değerleri bilinmiyor.',
  addNutrients: 'Değerleri gir',
  correctNutrients: 'Değerleri düzelt',
  ingredients: 'İçindekiler',
  attribution: 'Ürün verileri: Open Food Facts (ODbL)',
};
