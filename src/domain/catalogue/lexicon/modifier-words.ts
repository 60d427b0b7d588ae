import { createLazyGetter } from '../create-lazy-getter';
import { splitWords } from './split-words';

const getVariantWords = createLazyGetter(
  () =>
    new Set(
      splitWords(`büyük küçük orta mini maxi mega jumbo iri ince kalın uzun kısa boy tam yarım az çok bol
        beyaz siyah kırmızı yeşil sarı mor mavi pembe acı tatlı ekşi sade karışık yumuşak sert olgun eski yeni
        taze doğal organik natürel yerli ithal köy ev klasik özel süper ekstra extra ultra lüks gurme premium gold
        original orijinal classic light zero diyet ekonomik eko avantaj fırsat aile tipi
        pet cam kase file dökme dilim bütün sıvı katı rende aa aaa xl no numara beden`),
    ),
);

const getDistinguishingWords = createLazyGetter(
  () =>
    new Set(
      splitWords(`kuru kurutulmuş kurusu yaş çiğ toz konserve salamura marine füme dondurulmuş donuk hazır
        haşlanmış pişmiş kızarmış közlenmiş doğranmış soyulmuş ayıklanmış sıkılmış sıkma zeytinyağlı etli kıymalı tavuklu
        tavuk piliç hindi kuzu balık vegan bitkisel glutensiz`),
    ),
);

/** Whether folded `word` names a size, colour, grade or packaging, which leaves the kind of product unchanged. */
export function isVariantWord(word: string): boolean {
  return getVariantWords().has(word);
}

/** Whether folded `word` names a processing or an origin that changes the shelf life or the nutrients. */
export function isDistinguishingWord(word: string): boolean {
  return getDistinguishingWords().has(word);
}
