import type { NutriScoreEstimate } from '../domain/nutri-score/estimate-nutri-score';
import type { NovaGroup, NutriScoreGrade } from '../domain/product/scores';
import { formatNutriScore, nutrientNames } from './vocabulary';

const NUTRI_SCORE_MEANING =
  'Nutri-Score, benzer ürünleri besin değerine göre A’dan (en iyi) E’ye sıralar. Enerji, şeker, doymuş yağ ve tuz, notu düşürür; lif, protein, meyve, sebze ve baklagiller ise yükseltir.';

const NOVA_MEANING =
  'NOVA, bir gıdanın ne kadar işlendiğini 1’den 4’e kadar bir sayıyla gösterir; besin değerini ölçmez.';

const NOVA_GROUPS: Record<NovaGroup, { name: string; description: string }> = {
  1: {
    name: 'az işlenmiş',
    description: 'Sebze, süt ve bakliyat gibi doğal ya da çok az işlem görmüş bir gıda.',
  },
  2: {
    name: 'mutfak malzemesi',
    description: 'Yağ, şeker ve tuz gibi, yemek yaparken kullanılan bir malzeme.',
  },
  3: {
    name: 'işlenmiş',
    description: 'Tuz, yağ ya da şeker eklenerek yapılan, peynir ve konserve gibi bir gıda.',
  },
  4: {
    name: 'aşırı işlenmiş',
    description: 'Ev mutfağında bulunmayan katkılar ve yöntemlerle üretilen bir gıda.',
  },
};

function describeMissingGrade(estimate: NutriScoreEstimate): string {
  switch (estimate.status) {
    case 'notApplicable':
      return 'Baharat, alkollü içecek, bebek gıdası ve gıda dışı ürünlere not verilmez.';
    case 'needsPreparedValues':
      return 'Bu ürüne hazırlanmış hâline göre not verilir; bilinen değerler ise paketteki hâline ait.';
    case 'doubtfulEnergy':
      return 'Enerji değeri diğer besin değerleriyle çeliştiği için not hesaplanmadı. Ürünü düzenleyip etiketi okutabilirsiniz.';
    case 'missingNutrients': {
      const names = estimate.nutrients.map((name) => nutrientNames[name].toLowerCase()).join(', ');
      return `Hesaplamak için şu değerler eksik: ${names}. Ürünü düzenleyip etiketi okutabilirsiniz.`;
    }
    case 'calculated':
      return `Bilinen besin değerlerine göre notu ${estimate.grade}.`;
  }
}

export function formatGrade(grade: NutriScoreGrade | null, isCalculated = false): string {
  return isCalculated ? `${formatNutriScore(grade)}, hesaplandı` : formatNutriScore(grade);
}

export function formatNovaGroup(group: NovaGroup | null): string {
  return group === null ? 'NOVA bilinmiyor' : `NOVA ${group} · ${NOVA_GROUPS[group].name}`;
}

export const scoreStrings = {
  aboutNutriScore: 'Nutri-Score nedir?',
  explain: (score: string) => `${score}: açıklama`,
  explainGrade: (grade: NutriScoreGrade, isCalculated: boolean) => ({
    title: formatNutriScore(grade),
    message: `${
      isCalculated
        ? 'Bu not, ürünün besin değerlerinden 2023 yöntemiyle telefonunuzda hesaplandı. Üreticinin notundan farklı olabilir.'
        : 'Bu not Open Food Facts kaydından alındı.'
    }\n\n${NUTRI_SCORE_MEANING}`,
  }),
  explainMissingGrade: (estimate: NutriScoreEstimate) => ({
    title: 'Nutri-Score neden yok?',
    message: `${describeMissingGrade(estimate)}\n\n${NUTRI_SCORE_MEANING}`,
  }),
  explainNovaGroup: (group: NovaGroup | null) => ({
    title: formatNovaGroup(group),
    message: `${
      group === null
        ? 'Bu ürünün NOVA grubu kayıtlı değil. Üretim yöntemine bağlı olduğu için tahmin edilmez.'
        : NOVA_GROUPS[group].description
    }\n\n${NOVA_MEANING}`,
  }),
};
