import { findTerm } from './lexicon';

/** Receipt abbreviations with a single reading, folded. */
const ABBREVIATIONS = new Map(
  Object.entries({
    ayc: 'aycicek',
    aycic: 'aycicek',
    bisk: 'biskuvi',
    bis: 'biskuvi',
    biskuv: 'biskuvi',
    bul: 'bulasik',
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
    port: 'portakal',
    samp: 'sampuan',
    suz: 'suzme',
    tem: 'temizleyici',
    tuv: 'tuvalet',
    yog: 'yogurt',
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

/** `b peyn` becomes `beyaz peynir`. */
export function expandAbbreviations(words: string[]): string[] {
  const expandedWords = words.map((word) => ABBREVIATIONS.get(word) ?? word);
  return expandedWords.map((word, index) => expandInitial(expandedWords, index) ?? word);
}
