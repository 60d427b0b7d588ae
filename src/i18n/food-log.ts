import type { Meal } from '../domain/health/meal';
import { formatNumber } from './format-number';

const meals: Record<Meal, string> = {
  breakfast: 'Kahvaltı',
  lunch: 'Öğle',
  dinner: 'Akşam',
  snack: 'Ara öğün',
};

const ACCUSATIVE_MEAL_NAMES: Record<Meal, string> = {
  breakfast: 'kahvaltıyı',
  lunch: 'öğle yemeğini',
  dinner: 'akşam yemeğini',
  snack: 'ara öğünü',
};

export const foodLogStrings = {
  title: 'Yemek günlüğü',
  meals,
  meal: 'Öğün',
  add: 'Ekle',
  addFood: 'Yemek ekle',
  emptyTitle: 'Bu güne ait kayıt yok',
  emptyMessage: 'Yediklerinizi ekleyin. Kilerden “Ben yedim” diye tükettikleriniz de buraya yazılır.',
  fromPantry: 'kilerden',
  estimated: 'tahmini',
  missingPieceSize: 'Adet ağırlığı bilinmiyor · ekleyin',
  missingEnergy: 'Kalorisi bilinmiyor · ekleyin',
  repeatMeal: (meal: Meal, isToday: boolean) =>
    `${isToday ? 'Dünkü' : 'Önceki günkü'} ${ACCUSATIVE_MEAL_NAMES[meal]} tekrarla`,
  logged: (name: string, serving: string) => `${name}: ${serving} günlüğe eklendi`,
  loggedSeveral: (entryCount: number) => `${entryCount} kayıt günlüğe eklendi`,
  discarded: 'Paket atıldı; günlüğe bir şey eklenmedi',
  updated: (name: string) => `${name} güncellendi`,
  deleted: (name: string, returnsStock: boolean) =>
    `${name} günlükten silindi${returnsStock ? '; kilerdeki tüketim de kaldırıldı' : ''}`,

  picker: {
    search: 'Yemek ya da ürün ara',
    scan: 'Barkod okut',
    recent: 'Son yedikleriniz',
    pantry: 'Kilerden',
    dishes: 'Ev yemekleri',
    foods: 'Ürünler ve besinler',
    remaining: (amount: string) => `Kilerde ${amount}`,
    logAgain: (name: string, serving: string) => `${name}: ${serving} ekle`,
    inMeal: (entryCount: number) =>
      entryCount === 1 ? 'Bu öğüne eklendi' : `Bu öğüne ${entryCount} kez eklendi`,
    custom: 'Kalorisini yazarak ekle',
    searchHint: 'Yediğinizi arayın. Örnek: mercimek çorbası, simit, elma',
    noResults: 'Bu adla bir şey bulunamadı.',
  },

  form: {
    customTitle: 'Yeni yemek',
    name: 'Yemeğin adı',
    amount: 'Miktar',
    date: 'Tarih',
    per100: (unit: string) => `100 ${unit} için`,
    perPortion: '1 porsiyon için',
    energy: (basis: string) => `Kalori (kcal), ${basis}`,
    otherNutrients: 'Diğer besin değerleri',
    missingEnergyHint: 'Bu ürünün kalorisi bilinmiyor. Etiketten bakıp yazabilirsiniz.',
    pieceSizeHint: 'Boş bırakırsanız bu kaydın kalorisi hesaplanamaz.',
    pieceSizeRequired: 'Kilerden düşmek için bir adedin miktarını yazın.',
    tooLarge: (maximum: number) => `En fazla ${formatNumber(maximum)} olabilir; birimi kontrol edin.`,
    dishEstimate: 'Tahmini değerler; tarife göre değişir.',
    foodEstimate: 'Tahmini değerler; gıdanın satın alındığı hâline aittir.',
    takeStock: 'Kilerden düş',
    adjustStock: { title: 'Kileri de güncelle', subtitle: 'Miktar değişirse fark kilere yansır.' },
    submit: 'Günlüğe ekle',
    searching: 'Ürün aranıyor…',
    unknownBarcode: {
      title: 'Ürün bilgisi bulunamadı',
      message: 'Adını ve kalorisini yazarak ekleyebilirsiniz.',
    },
  },

  returnStock: {
    title: 'Kilere geri konsun mu?',
    message: (name: string, serving: string) => `${name}: ${serving} kilerden düşülmüştü.`,
    accept: 'Sil ve kilere geri koy',
    decline: 'Yalnızca günlükten sil',
  },
};
