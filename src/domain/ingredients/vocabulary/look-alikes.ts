import type { Language } from '../create-phrase-matcher';
import { NUTS_EN, SUBSTITUTES_EN, SUBSTITUTES_TR } from './plant-allergens';
import type { VocabularyEntry } from './vocabulary-entry';

const PLANTS_TR = 'pirinç|mısır|karabuğday|nohut|mercimek|bezelye|patates|darı|kinoa|kenevir|hindistancevizi';
const PLANTS_EN = `rice|corn|maize|buckwheat|chickpea|lentil|pea|bean|potato|millet|quinoa|sorghum|teff|tapioca|cassava`;
const SEEDS_EN = 'coconut|shea|carob|hemp|seed|flaxseed|sunflower|chestnut';

/** Phrases that contain the name of a substance without being evidence of it. They win by being longer. */
export const LOOK_ALIKES: readonly VocabularyEntry[] = [
  {
    tr: `${PLANTS_TR} ${SUBSTITUTES_TR}, hindistan ceviz, hindistan ceviz ${SUBSTITUTES_TR}, hindistanceviz,
      hint|muskat|muskad|kola cevizi, hintcevizi, muskat, karabuğday, kara buğday, çam|dolmalık fıstık,
      çamfıstık, yer bademi, ayçiçek|ayçekirdeği tahini, mısır|pirinç gluteni|ruşeymi,
      karabuğday|nohut|mercimek bulguru`,
    en: `${PLANTS_EN}|${SEEDS_EN} ${SUBSTITUTES_EN}, pine|tiger|kola|cola|shea|coco nut, corn|maize gluten,
      buck wheat, cocoa|cacao butter|cream, rice|corn cake|cracker|vermicelli`,
    other: `noix de coco|muscade, noix muscade, nuez moscada, nuez de coco, beurre de cacao|karité,
      lait|leche de coco, burro di cacao, latte di cocco, blé noir, pasta di|de|do, vinaigre d alcool,
      vinaigre de vin, vinagre de alcohol, kakao butter, cacao boter`,
    fragments: `karabuğday, buckwheat, buchweizen, çamfıstı, kokosmilch, kokosmelk, milchsäure, milchsaeure,
      melkzuur, mjölksyra, mælkesyre, pregelatin, prejelatin, jelatinize, gelatiniz, gelatinis, glutinous,
      galaktoz, galactos`,
  },
  {
    role: 'plainFood',
    tr: `süt asidi|mısır|dikeni, bal kabak, yer altı suyu,
      bitkisel|vegan süt|krema|peynir|yoğurt|mayonez|köfte|sucuk|jelatin|kıyma, beyaz çikolata aroma,
      şeker alkolü|alkolleri, setil|setearil|benzil|stearil|polivinil alkol, şarap|alkol sirkesi,
      bira|ekmek mayası, un işlem|işleme, un ( ${PLANTS_TR}, çörek ot, makarna|pizza sosu,
      kuzu kulağı|göbeği, istiridye mantarı, meyve et, mikrobiyal|mikrobiyel|bitkisel rennet,
      mikrobiyal|mikrobiyel|bitkisel peynir mayası, peynir mayası ( mikrobiyal|mikrobiyel ),
      amonyum|amonyak|kostik sülfit karamel, sülfit amonyak karamel`,
    en: `milk thistle, pasta|pizza sauce, cream of tartar, butter bean, bean curd,
      cocoa|cacao|chocolate liquor, egg plant, vegan|vegetable milk|cream|cheese|butter|mayonnaise,
      sugar|cetyl|cetearyl|benzyl|stearyl|polyvinyl alcohol, wine|alcohol|sherry vinegar, ginger|root beer,
      beer|bread yeast, flour treatment|improver, flour ( ${PLANTS_EN}, oyster mushroom, crab|custard apple,
      coconut|fruit meat, microbial|vegetable|vegetarian rennet, sulphite|sulfite ammonia caramel,
      ammonia|ammonium|caustic sulphite|sulfite caramel`,
  },
  // The warning on energy drinks.
  { role: 'otherWord', tr: 'alkol ile karıştırılarak|birlikte|beraber', en: 'together|mixed with alcohol' },
  // These begin like a look-alike without being one.
  { substances: ['nuts', 'milk'], usualSubstances: ['lactose'], en: `${NUTS_EN} milk chocolate` },
  { substances: ['peanuts', 'milk'], usualSubstances: ['lactose'], en: 'peanut milk chocolate' },
  {
    substances: ['milk'],
    usualSubstances: ['lactose'],
    tr: 'süt mısır nişastası|şurubu|unu|yağı',
    en: `${PLANTS_EN}|${SEEDS_EN} milk chocolate`,
  },
  { substances: ['nuts'], tr: 'cevizli sucuk' },
  { substances: ['gluten'], tr: 'alkolsüz bira' },
];

/** Folded words that mean something else outside one language: French "et" and "un", Turkish "ham". */
export const HOMOGRAPH_LANGUAGES = new Map<string, Language>([
  ...['un', 'et', 'ton', 'lor', 'rom', 'beze'].map((word) => [word, 'tr'] as const),
  ...['ham', 'cod', 'gin', 'rum', 'roe', 'bass', 'pig'].map((word) => [word, 'en'] as const),
]);
