import type { TrackedNutrient } from '../domain/health/nutrient-totals';
import { SUGAR_REFERENCE_GRAMS } from '../domain/health/reference-intakes';
import type { Insight } from '../domain/health/summarize-week';
import { formatPercent } from './format-rounded';
import { formatNutrient, nutrientNames } from './vocabulary';

// A suffix depends on how the word before it is pronounced, so no text puts one on a variable number or name.

export const trackedNutrientNames: Record<TrackedNutrient, string> = { ...nutrientNames, kcal: 'Kalori' };

/** `hedef 2.759 kcal`, `referans 50 g` */
export function formatReference(nutrient: TrackedNutrient, value: number | null): string | null {
  return value === null
    ? null
    : `${nutrient === 'kcal' ? 'hedef' : 'referans'} ${formatNutrient(nutrient, value)}`;
}

export function formatInsight(insight: Insight): string {
  switch (insight.kind) {
    case 'highSugarDays':
      return `Şeker ${insight.dayCount} gün ${SUGAR_REFERENCE_GRAMS} g’ın üzerindeydi.`;
    case 'sugarSources': {
      const sources = insight.sources.map(({ name, share }) => `${name} (${formatPercent(share)})`);
      return `Başlıca şeker ${sources.length === 1 ? 'kaynağı' : 'kaynakları'}: ${sources.join(', ')}.`;
    }
    case 'change': {
      const { nutrient, percent, hasUnknownEntries } = insight;
      const comparison =
        percent === 0
          ? 'önceki haftayla aynı'
          : `önceki haftaya göre %${Math.abs(percent)} daha ${percent > 0 ? 'yüksek' : 'düşük'}`;
      const caveat = hasUnknownEntries ? ' (değeri bilinen kayıtlarda)' : '';
      return `${trackedNutrientNames[nutrient]} ortalaması ${comparison}${caveat}.`;
    }
  }
}

export const healthStrings = {
  title: 'Sağlık',
  daysAgo: (dayCount: number) => ['Bugün', 'Dün'][dayCount] ?? `${dayCount} gün önce`,
  pickDay: 'Takvimden gün seç',
  previousDay: 'Önceki gün',
  nextDay: 'Sonraki gün',
  returnToToday: 'Bugüne dön',
  profile: 'Profil',
  setTarget: 'Kalori hedefinizi belirleyin',
  noEntries: 'kayıt yok',
  atLeast: 'en az',
  unknownEntries: (entryCount: number) =>
    `${entryCount} kayıtta bazı değerler bilinmiyor; toplamlar eksik olabilir.`,

  lastSevenDays: 'Son 7 gün',
  chartNutrient: 'Grafikteki değer',
  weekAverage: (amount: string, dayCount: number) => `${dayCount} günün ortalaması ${amount}`,
  noAverage: 'Kayıt ekledikçe ortalamanız burada görünür.',
  moreInsights: 'Diğer gözlemler',
  explainFigures: 'Bu değerler nasıl hesaplanır?',
  figuresExplanation: [
    'Protein, karbonhidrat ve yağ, gıda etiketlerindeki referans alım değerleriyle karşılaştırılır. Bu değerler kalori hedefinize oranlanır.',
    `Şeker için kullanılan ${SUGAR_REFERENCE_GRAMS} g, Dünya Sağlık Örgütü’nün serbest şeker için verdiği değerdir. Buradaki toplama meyve ve sütteki doğal şeker de dahildir.`,
    'Kayıt olmayan günler ortalamaya katılmaz. Kayıtlı başka bir gün varsa bugünün kayıtları ancak gün bitince ortalamaya girer.',
  ].join('\n\n'),

  preview: {
    title: 'Sağlık paneli',
    badge: 'Premium',
    nutrients: 'Günlük protein, karbonhidrat, yağ ve şeker',
    week: 'Haftalık grafikler ve başlıca şeker kaynakları',
    report: 'Önceki ayla karşılaştırmalı aylık rapor',
    note: 'Panel kendi kayıtlarınızdan hesaplanır; şimdiye kadar ekledikleriniz de dahildir. Yemek günlüğü ve kalori hedefi hep ücretsizdir.',
    open: 'Premium’u incele',
  },

  report: {
    title: 'Aylık rapor',
    description: 'Ayın ortalamalarını ve dağılımlarını önceki ayla karşılaştırır.',
    previousMonth: 'Önceki ay',
    nextMonth: 'Sonraki ay',
    emptyTitle: 'Bu aya ait kayıt yok',
    emptyMessage: 'Yemek günlüğüne kayıt ekledikçe rapor oluşur.',
    targetDays: (tolerance: string) => `Hedefe yakın günler (fark en fazla ${tolerance})`,
    targetDaysNote: 'Yalnızca tüm kayıtlarının kalorisi bilinen günler sayılır.',
    previousValue: (value: string) => `Önceki ay: ${value}`,
    previousShare: (share: string) => `(önceki ay ${share})`,
    dayCount: (dayCount: number) => `${dayCount} gün`,
    averages: 'Günlük ortalamalar',
    macroShares: 'Kalorinin dağılımı',
    nutriScoreShares: 'Nutri-Score’a göre kalori payı',
    novaShares: 'İşlenme düzeyine göre kalori payı',
    unknown: 'Bilinmiyor',
    topFoods: 'En çok kalori alınan yiyecekler',
    entryCount: (entryCount: number) => `${entryCount} kez`,
  },
};
