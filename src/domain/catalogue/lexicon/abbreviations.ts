import { createLazyGetter } from '../../create-lazy-getter';
import { listGenericFoods } from '../generic-foods';
import { findTerm } from './lexicon';
import { isVariantWord } from './modifier-words';
import { splitWords } from './split-words';

const MIN_TRUNCATED_LENGTH = 5;

/** Receipt abbreviations with a single reading, folded. */
const ABBREVIATIONS = new Map(
  Object.entries({
    ayc: 'aycicek',
    aycic: 'aycicek',
    bisk: 'biskuvi',

    bulas: 'bulasik',
    byz: 'beyaz',
    camas: 'camasir',
    cik: 'cikolata',
    ciko: 'cikolata',
    cikol: 'cikolata',
    det: 'deterjan',
    deterj: 'deterjan',
    dom: 'domates',
    domat: 'domates',
    ekm: 'ekmek',
    gof: 'gofret',
    kag: 'kagit',
    kirm: 'kirmizi',
    krm: 'kirmizi',
    makar: 'makarna',
    marg: 'margarin',
    merc: 'mercimek',
    mey: 'meyve',
    pey: 'peynir',
    peyn: 'peynir',
    pir: 'pirinc',
    port: 'portakal',
    samp: 'sampuan',
    suz: 'suzme',
    tem: 'temizleyici',
    tuv: 'tuvalet',
    yog: 'yogurt',
    yogu: 'yogurt',
    ygl: 'yagli',
    yumus: 'yumusatici',
    zey: 'zeytin',
    zeyt: 'zeytin',
  }),
);

/** The words that an initial can stand for. `K.` is absent: `K.BIBER` is kara, kırmızı or kuru. */
const INITIALS = new Map(
  Object.entries({
    b: ['beyaz', 'bulasik'],
    c: ['camasir'],
    m: ['maden', 'meyve'],
    s: ['siyah', 'suzme', 'sivi'],
    t: ['tam', 'toz', 'taze', 'turk', 'tuvalet', 'tavuk'],
    y: ['yarim', 'yesil'],
    z: ['zeytin'],
  }),
);

/** Returns the only reading of the initial at `index` that forms a known term with the next one or two words. */
function expandInitial(words: string[], index: number): string | undefined {
  const [initial = '', nextWord, secondNextWord] = words.slice(index, index + 3);
  const readings = INITIALS.get(initial)?.filter(
    (reading) => findTerm(`${reading} ${nextWord}`) ?? findTerm(`${reading} ${nextWord} ${secondNextWord}`),
  );
  return readings?.length === 1 ? readings[0] : undefined;
}

const getCatalogueWords = createLazyGetter(() =>
  [...new Set(listGenericFoods().flatMap((food) => splitWords(food.name)))].sort(),
);

/** Returns the catalogue word that starts with `word`, when all others that do are its inflections. */
function completeTruncatedWord(word: string): string {
  if (word.length < MIN_TRUNCATED_LENGTH || findTerm(word) || isVariantWord(word)) return word;
  const [shortestWord = word, ...otherWords] = getCatalogueWords().filter((candidate) =>
    candidate.startsWith(word),
  );
  return otherWords.every((candidate) => candidate.startsWith(shortestWord)) ? shortestWord : word;
}

/** `b peyn` becomes `beyaz peynir`. `canBeTruncated` is for a receipt line, which is cut at a fixed width. */
export function expandAbbreviations(
  words: string[],
  { canBeTruncated }: { canBeTruncated: boolean },
): string[] {
  const expandedWords = words.map((word, index) => {
    const isTruncated = canBeTruncated && index === words.length - 1;
    return ABBREVIATIONS.get(word) ?? (isTruncated ? completeTruncatedWord(word) : word);
  });
  return expandedWords.map((word, index) => expandInitial(expandedWords, index) ?? word);
}
