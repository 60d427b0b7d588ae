import type { DietReason, DietWarning } from '../domain/diet/diet-result';
import type { PersonResult, Restriction } from '../domain/diet/evaluate-for-people';
import { ALLERGENS } from '../domain/product/allergen';
import { dietStrings, presenceVerbs } from './diet';
import { formatNutrient, allergenNames } from './vocabulary';

const VERDICTS = {
  conflict: { allergy: presenceVerbs.contains, diet: 'beslenmeye uygun değil', shortDiet: 'değil' },
  mayContain: {
    allergy: presenceVerbs.mayContain,
    diet: 'beslenmeye uygun olmayabilir',
    shortDiet: 'olmayabilir',
  },
};

/** It must not say that the food is safe or suitable. */
export const noConflictNotice = {
  title: 'Kayıtta tercihlerinizle çelişen bilgi yok',
  message: 'Kayıt eksik ya da eski olabilir; etiketi de okuyun.',
};

function formatRestriction(restriction: Restriction): string {
  return restriction.kind === 'allergy'
    ? allergenNames[restriction.allergen]
    : dietStrings.diets[restriction.diet].title;
}

/** `Ada: Vegan beslenmeye uygun değil`, or `Ada: Vegan değil` with `isShort`. */
export function formatDietVerdict(
  { person, restriction, status }: PersonResult & DietWarning,
  { isShort = false } = {},
): string {
  const wording = isShort && restriction.kind === 'diet' ? 'shortDiet' : restriction.kind;
  const verdict = `${formatRestriction(restriction)} ${VERDICTS[status][wording]}`;
  return person.name === null ? verdict : `${person.name}: ${verdict}`;
}

/** `Doğrulanmadı: Susam (Ada), Vegan` */
export function formatUnverifiedResults(results: PersonResult[]): string {
  const names = results.map(({ person, restriction }) =>
    person.name === null
      ? formatRestriction(restriction)
      : `${formatRestriction(restriction)} (${person.name})`,
  );
  return `Doğrulanmadı: ${names.join(', ')}`;
}

export function formatDietReason(reason: DietReason): string {
  switch (reason.kind) {
    case 'ingredient':
      return `İçindekiler: ${reason.words}`;
    case 'name':
      return `Ürünün adında “${reason.words}” geçiyor`;
    case 'replacedText':
      return `Değiştirdiğiniz ürün kaydında “${reason.words}” geçiyor`;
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
    case 'unnamedSource':
      return `Kaynağı belirtilmemiş: ${reason.words}`;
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
