import { isWithinEditDistance } from '../ocr/edit-distance';
import type { NutrientName } from '../product/nutrients';

/** The `other` rows are not stored. They are recognized so that their values go to no other row. */
export type RowName =
  | Exclude<NutrientName, 'kcal'>
  | 'energy'
  | 'sodium'
  | 'otherFat'
  | 'otherSugar'
  | 'otherCarbs'
  | 'otherMilligrams';

// Turkish and English, then the languages that imported packs print beside them.
const KEYWORDS_BY_ROW_NAME: Record<RowName, string> = {
  energy: 'enerji kalori energy calories energie energia energetico',
  fat: 'yag yaglar fat fats fett grasses graisses lipides grasas grassi vetten',
  saturatedFat: 'doymus saturated saturates satures gesattigte saturadas saturi verzadigde',
  otherFat: 'trans doymamis unsaturated unsaturates monounsaturated polyunsaturated insatures omega',
  carbs: 'karbonhidrat karbonhidratlar carbohydrate carbs glucides kohlenhydrate hidratos carboidrati',
  sugar: 'seker sekerler sugar sugars sucres zucker azucares zuccheri suikers',
  otherSugar: 'ilave eklenmis added alkolu alkolleri alcohol',
  fiber: 'lif lifi lifler posa fiber fibre fibres fibra ballaststoffe vezels',
  protein: 'protein proteinler proteines eiweiss eiwitten',
  salt: 'tuz salt sel salz sal zout',
  sodium: 'sodyum sodium natrium',
  otherCarbs: 'poliol polioller polyols nisasta starch laktoz lactose',
  otherMilligrams:
    'gluten kolesterol cholesterol kalsiyum calcium potasyum potassium magnezyum magnesium fosfor phosphorus ' +
    'demir iron cinko zinc vitamin kafein caffeine',
};

const KEYWORDS = Object.entries(KEYWORDS_BY_ROW_NAME).flatMap(([name, keywords]) =>
  keywords.split(' ').map((keyword) => ({ keyword, name: name as RowName })),
);

/** Words too short for an edit distance: `ğ` is lost or read as `g`'s look-alikes, and `t` and `l` as `i`. */
const MISREAD_SHORT_WORDS: [RegExp, RowName][] = [
  [/^(?:ya[9qjd]?|fa[il])$/, 'fat'],
  [/^(?:sait|sali)$/, 'salt'],
  [/^l[1l]f$/, 'fiber'],
];

function getAllowedEditCount(keyword: string): number {
  if (keyword.length >= 10) return 2;
  return keyword.length >= 6 ? 1 : 0;
}

/** `word` is folded with `normalizeSearchText`. */
export function findRowName(word: string): RowName | null {
  const match =
    KEYWORDS.find(({ keyword }) => keyword === word) ??
    KEYWORDS.find(({ keyword }) => {
      const editCount = getAllowedEditCount(keyword);
      return editCount > 0 && isWithinEditDistance(word, keyword, editCount);
    });
  return match?.name ?? MISREAD_SHORT_WORDS.find(([pattern]) => pattern.test(word))?.[1] ?? null;
}

/** Returns the row that two consecutive keywords name together, as in `doymuş yağ`, or `null` for two rows. */
export function combineRowNames(first: RowName, second: RowName): RowName | null {
  if (first === second) return first;
  if (second === 'fat' && (first === 'saturatedFat' || first === 'otherFat')) return first;
  if ([first, second].every((name) => name === 'sugar' || name === 'otherSugar')) return 'otherSugar';
  return null;
}
