import type { DietReason, DietStatus } from '../domain/diet/diet-result';
import type { PersonResult } from '../domain/diet/evaluate-for-people';
import { ALLERGENS } from '../domain/product/allergen';
import { dietStrings, presenceVerbs } from './diet';
import { formatNutrient, allergenNames } from './vocabulary';

// No wording says that a food is safe or suitable.
const ALLERGY_VERDICTS: Record<DietStatus, string> = {
  conflict: presenceVerbs.contains,
  mayContain: presenceVerbs.mayContain,
  notVerified: 'için doğrulanmadı',
  noConflictListed: 'kayıtta geçmiyor',
};

const DIET_VERDICTS: Record<DietStatus, string> = {
  conflict: 'beslenmeye uygun değil',
  mayContain: 'beslenmeye uygun olmayabilir',
  notVerified: 'olduğu doğrulanmadı',
  noConflictListed: 'beslenmeyle çelişen bilgi yok',
};

const SHORT_DIET_VERDICTS = { ...DIET_VERDICTS, conflict: 'değil', mayContain: 'olmayabilir' };

export const noConflictNotice = {
  title: 'Kayıtta tercihlerinizle çelişen bilgi yok',
  message: 'Kayıt eksik ya da eski olabilir; etiketi de okuyun.',
};

/** `Ada: Vegan beslenmeye uygun değil`, or `Ada: Vegan değil` with `isShort`. */
export function formatDietVerdict(
  { person, restriction, status }: PersonResult,
  { isShort = false } = {},
): string {
  const dietVerdicts = isShort ? SHORT_DIET_VERDICTS : DIET_VERDICTS;
  const verdict =
    restriction.kind === 'allergy'
      ? `${allergenNames[restriction.allergen]} ${ALLERGY_VERDICTS[status]}`
      : `${dietStrings.diets[restriction.diet].title} ${dietVerdicts[status]}`;
  return person.name === null ? verdict : `${person.name}: ${verdict}`;
}

export function formatDietReason(reason: DietReason): string {
  switch (reason.kind) {
    case 'ingredient':
      return `İçindekiler: ${reason.words}`;
    case 'name':
      return `Ürünün adında “${reason.words}” geçiyor`;
    case 'declared': {
      const allergen = ALLERGENS.find((candidate) => candidate === reason.substance);
      return allergen ? `Alerjen bilgisi: ${allergenNames[allergen]}` : 'Alerjen bilgisine göre';
    }
    case 'tag':
      return 'Open Food Facts kaydına göre';
    case 'sugar':
      return `100 ${reason.unit} için ${formatNutrient('sugar', reason.sugarGrams)} şeker; sınır ${formatNutrient('sugar', reason.limitGrams)}`;
    case 'notListed':
      return 'İçindekilerde geçmiyor';
    case 'missingIngredients':
      return 'İçindekiler listesi yok';
    case 'unreadableIngredients':
      return 'İçindekiler listesi tam okunamadı';
    case 'missingHalalLabel':
      return 'Kayıtta helal sertifikası yok';
    case 'missingSugar':
      return 'Şeker miktarı bilinmiyor';
  }
}

export const lateConflictStrings = {
  message: (productName: string, summary: string) => `${productName} için uyarı. ${summary}`,
  show: 'Göster',
};
