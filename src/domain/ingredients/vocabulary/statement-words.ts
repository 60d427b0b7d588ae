import type { VocabularyEntry } from './vocabulary-entry';

export const STATEMENT_WORDS: readonly VocabularyEntry[] = [
  {
    role: 'traceBeforeList',
    tr: 'eser, eser|iz miktar|oran|düzey|halde, esermiktarda',
    en: `may|might|can|could contain|include, may also contain, trace,
      facility|factory|plant|equipment|line that|which|where, facility|factory handling|processing|using`,
    other: `kann, spuren, peut|peuvent contenir, kan sporen, sporen, kan innehålla|indeholde, puede contener,
      traza, può contenere, tracce, pode conter, poate conține, może zawierać, može sadržati|sadržavati,
      может содержать, може да съдържа, следы, следи, قد يحتوي`,
  },
  {
    role: 'traceAfterList',
    tr: `içerebilir, içerebilmektedir, içere bilir, ihtiva edebilir, bulunabilir, bulundurabilir,
      barındırabilir, olabilir, bulaşabilir, bulaşma, bulaşan, karışabilir, işlenmektedir, işlenen,
      kullanılan|üretilen|bulunan|işleyen|içeren tesis|hat|hatta|ortam|fabrika,
      kullanılan|üretilen|bulunan|işleyen|içeren bir tesis|hat|hatta|ortam|fabrika`,
    en: 'may be present',
    fuzzyWords: 'içerebilir',
  },
  {
    role: 'traceBesideList',
    tr: `aynı hat|hatta|tesis|bant|ortam|fabrika|ekipman|makine,
      aynı üretim hattı|hatları|tesisi|bandı|alanı, tesisimizde, tesislerimizde, fabrikamızda, işletmemizde,
      üretim hattında`,
    en: 'same|shared line|facility|factory|equipment|premises, same|shared production line',
  },
  {
    role: 'negationAfterList',
    tr: `içermez, içermemektedir, yoktur, yok, bulunmaz, bulunmamaktadır, kullanılmamıştır, kullanılmaz,
      kullanılmamaktadır, ihtiva etmez, eklenmemiştir, katılmamıştır, ilave edilmemiştir`,
  },
  { role: 'negationAfterWord', tr: 'içermeyen, ilavesiz', en: 'free', other: 'frei, vrij' },
  {
    role: 'negationBeforeList',
    en: 'free from|of, does|do not contain|include, doesn|don t contain, not contain, contain no',
    other: 'frei von, ne contient|contiennent pas de, no contiene, non contiene',
  },
  {
    role: 'negationBeforeWord',
    en: 'no, non, without',
    other: 'sans, ohne, kein, keine, geen, zonder, sin, senza, sem, bez, без',
  },
  { role: 'denial', tr: 'değil, garanti', en: 'not, cannot, guarantee, guaranteed' },
  { role: 'disclaimer', tr: 'hiçbir, hiç bir', en: 'none of, neither' },
  {
    role: 'containsVerb',
    tr: 'içerir, içermektedir, ihtiva eder, bulunur, bulunmaktadır, vardır',
    en: 'contain',
    other: 'enthalten, enthält, contient, bevat, bevatten, contiene',
  },
  {
    role: 'ingredientsHeading',
    tr: 'içindekiler, içerik, bileşenler, bileşim, malzemeler',
    en: 'ingredients',
    other: 'zutaten, ingrediënten, ingrediente, ingredienti, ingredienser, состав, съставки, المكونات',
  },
  {
    role: 'nutritionHeading',
    tr: 'enerji, besin değer|öğe, kcal, kj',
    en: 'energy, nutrition, nutritional, calorie',
  },
  { role: 'conjunction', tr: 've, veya, ya da, ve / veya, &', en: 'and, or, nor, and / or' },
  {
    role: 'form',
    tr: `unu, unları, tozu, yağı, yağları, eti, ürünü, ürünleri, mamulü, mamulleri, türevi, türevleri,
      katkısı, katkıları, proteini, proteinleri, lesitini, nişastası, tohumu, tohumları, fasulyesi, ezmesi,
      püresi, içi, akı, sarısı, sosu, ekstraktı, özü, lifi, aroması, parçaları, parçacıkları, kalıntısı,
      kalıntıları, izi, izleri, çeşitleri`,
    en: `product, derivative, derivate, seed, bean, powder, solid, lecithin, paste, puree, kernel, flake,
      extract`,
  },
  {
    role: 'filler',
    tr: `bu, ürün, ürünümüz, ürünlerimiz, mamullerimiz, mamulümüz, diğer, çeşitli, her türlü, muhteviyatı,
      bir, kesinlikle, ayrıca, ile, de, da, gibi, vb, vs, dahil, içeren, kaynaklı, kökenli, alerjen,
      allerjen, alerji, uyarı, bilgi`,
    en: 'this, our, it, other, any, also, added, etc, including, containing, allergen, allergy',
  },
  // These contain a statement word without being a statement.
  {
    role: 'otherWord',
    tr: 'eser element|mineral, parti|seri|kayıt|ref|lot no',
    en: 'free range|run|flowing, trace element|mineral, batch|code no, non fat|gmo|hydrogenated',
  },
];
