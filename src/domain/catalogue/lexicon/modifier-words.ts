import { createLazyGetter } from '../../create-lazy-getter';
import { splitWords } from './split-words';

/** Returns a predicate that accepts the folded form of each word in `text`. */
function createWordMatcher(text: string): (word: string) => boolean {
  const getWords = createLazyGetter(() => new Set(splitWords(text)));
  return (word) => getWords().has(word);
}

/** A size, colour, grade, origin or packaging, which leaves the kind of product unchanged. */
export const isVariantWord = createWordMatcher(`
  büyük küçük orta mini maxi mega jumbo iri ince kalın uzun kısa boy tam yarım az çok bol
  beyaz siyah kırmızı yeşil sarı mor mavi pembe acı tatlı ekşi sade karışık yumuşak sert olgun eski yeni
  taze doğal organik natürel yerli ithal köy ev klasik özel süper ekstra extra ultra lüks gurme premium gold
  original orijinal classic light zero diyet ekonomik eko avantaj fırsat aile tipi
  pet cam kase file dökme dilim bütün sıvı katı rende aaa numara beden
  mahsul hasat sera tarla bahçe amasya anamur antalya ayaş beypazarı bodrum çengelköy finike kırkağaç niğde`);

/** A processing or an origin that changes the shelf life or the nutrients. */
export const isDistinguishingWord = createWordMatcher(`
  kuru kurutulmuş kurusu yaş çiğ toz konserve salamura marine füme isli dondurulmuş donuk hazır
  haşlanmış pişmiş kızarmış közlenmiş doğranmış soyulmuş ayıklanmış yıkanmış sıkılmış sıkma
  zeytinyağlı etli kıymalı tavuklu tavuk piliç hindi kuzu balık vegan bitkisel glutensiz`);

/** The noun before such a word only describes the product: `limon aromalı`, `çikolata kaplı`. */
export const isDescribingWord = createWordMatcher(`
  aromalı kokulu özlü tadında çeşnili lezzetli katkılı içerikli ilaveli ilavesiz içermez için hediyeli
  kaplı kaplamalı dolgulu parçalı parçacıklı unlu`);

/** A head noun after which the first noun decides the product: `havuç suyu` is not water. */
export const isDerivedProductHead = createWordMatcher(`
  suyu sütü unu eti şekeri tuzu kreması çekirdeği yumurtası köftesi ciğeri kahvesi çayı maması salçası
  kalemi pedi süngeri eldiveni paspası kesesi`);

const isKitchenWord = createWordMatcher(`
  yapımı haşlama kızartma rafadan sahanda tavada fırında fırın ızgara sac kalan artan dünden açık`);

/** A measure of cooked food: `1 tencere kuru fasulye`. */
export const isServingWord = createWordMatcher('tencere tabak tepsi porsiyon');

const isFactoryParticiple = createWordMatcher(`
  kavrulmuş öğütülmüş çekilmiş seçilmiş elenmiş olgunlaştırılmış dinlendirilmiş
  zenginleştirilmiş azaltılmış`);

/** Cooked, cut, opened or home-made: `rafadan`, or a passive participle such as `çözdürülmüş`. */
export function isPreparationWord(word: string): boolean {
  return isKitchenWord(word) || (/[ln]m[iu]s$/.test(word) && !isFactoryParticiple(word));
}

/** An ingredient that makes a dish of a raw food: `yoğurtlu makarna`, `sucuklu yumurta`. */
export const isDishAdjective = createWordMatcher(`
  soslu salçalı domatesli sebzeli mantarlı ıspanaklı patatesli nohutlu sarımsaklı
  sütlü yoğurtlu peynirli kaşarlı kremalı tereyağlı sucuklu pastırmalı sosisli kavurmalı balıklı`);
