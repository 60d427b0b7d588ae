import type { VocabularyEntry } from './vocabulary-entry';

export const DIET_INGREDIENTS: readonly VocabularyEntry[] = [
  {
    substances: ['meat'],
    tr: `et, dana, sığır, kuzu, tavuk, piliç, hindi, ördek, bıldırcın, kanatlı, büyükbaş, küçükbaş,
      koyun|keçi|manda|inek|kaz|tavşan|geyik|deve|oğlak|hayvan|av|göğüs|but eti|etleri, koyun|kaz|kuyruk|iç|don yağı,
      içyağı, hayvansal yağ, kıyma, sucuk, salam, sosis, pastırma, jambon, kavurma, köfte, döner, ciğer, karaciğer,
      işkembe, sakatat, bağırsak, kokoreç, paça, bonfile, antrikot, biftek, pirzola, kuşbaşı, kemik suyu|iliği,
      şirden, hayvansal maya|rennet, hayvansal|buzağı peynir mayası, e542,
      sığır|dana|helal|tavuk jelatin|kolajen, jelatin|kolajen ( sığır|dana|helal ),
      jelatin|kolajen ( sığır|dana|helal kaynaklı|jelatini|sığır )`,
    en: `meat, beef, veal, lamb, mutton, chicken, poultry, duck, goose, venison, turkey meat|breast|fat|thigh,
      smoked|roast turkey, tallow, suet, animal fat|rennet, calf rennet, sausage, salami, pepperoni, pastrami,
      meatball, liver, bone broth, beef|bovine|halal|cattle gelatin|gelatine|collagen,
      gelatin|gelatine|collagen ( beef|bovine|halal )`,
    other:
      'viande, bœuf, boeuf, poulet, dinde, carne, pollo, fleisch, gélatine de bœuf|boeuf, gélatine bovine',
    fragments:
      'rindfleisch, rindergelatine, hähnchen, hühnerfleisch, putenfleisch, rundvlees, rundergelatine, danaeti',
  },
  {
    possibleSubstances: ['meat'],
    tr: 'et|tavuk|dana|sığır|sucuk|pastırma|köfte aroma|çeşni|baharatı|harcı, rennet',
    en: 'meat|chicken|beef|bacon flavour|flavor|flavouring|flavoring|flavoured|flavored|seasoning, rennet',
  },
  { substances: ['milk'], possibleSubstances: ['meat'], tr: 'peynir mayası' },
  {
    substances: ['pork'],
    tr: 'domuz, domuz jelatini|kolajeni|pastırması|jambonu|sosisi',
    en: `pork, pig, swine, porcine, lard, bacon, ham, prosciutto, pancetta, chorizo, gammon,
      pork|pig|porcine gelatin|gelatine|meat|lard`,
    other: 'viande|gélatine|gras de porc, lardon, carne de cerdo, speck',
    fragments: 'schweinefleisch, schweinegelatine, varkensvlees',
  },
  {
    substances: ['gelatin'],
    tr: 'jelatin, kolajen, kollajen, e441',
    en: 'gelatin, gelatine, collagen',
    fragments: 'jelatin, gelatin, желатин',
    fuzzyWords: 'jelatin, jelatini',
  },
  {
    substances: ['carmine'],
    tr: 'karmin, karminik, koşineal, koşinil, kokineal, e120',
    en: 'carmine, carminic, cochineal',
    other: 'carmin, cochenille, karmijn',
  },
  {
    substances: ['animalSecretion'],
    tr: 'bal, balmumu, arı sütü|poleni|ekmeği, arısütü, polen, propolis, şellak, şelak, lanolin, e901|e904|e913',
    en: 'honey, beeswax, bee wax|pollen, royal jelly, shellac',
    other: 'miel, miele, honing, мед',
    fragments: 'honig, bienenwachs, schellack',
  },
  {
    substances: ['alcohol'],
    tr: 'alkol, etil alkol, etanol, şarap, likör, rom, viski, votka, konyak, kanyak, rakı, şampanya, vermut, tekila',
    en: `alcohol, alcoholic, ethyl alcohol, ethanol, wine, liqueur, liquor, rum, whisky, whiskey, vodka, brandy, cognac,
      gin, sherry, champagne, marsala, kirsch, mirin`,
    other: 'alcool, alkohol, wein, rotwein, weißwein, vin blanc|rouge',
  },
  { substances: ['alcohol'], usualSubstances: ['gluten'], tr: 'bira', en: 'beer', other: 'bier, bière' },
  { substances: ['lactase'], tr: 'laktaz', en: 'lactase', other: 'laktase' },
  {
    role: 'plainFood',
    substances: ['sweetener'],
    tr: `aspartam, asesülfam, sukraloz, sakarin, siklamat, steviol, stevya, stevia, neotam, taumatin, neohesperidin,
      advantam, e950|e951|e952|e954|e955|e957|e959|e960|e961|e962|e969`,
    en: 'aspartame, acesulfame, acesulphame, sucralose, saccharin, cyclamate, neotame, thaumatin, advantame',
    fragments: 'aspartam, acesulfam, asesülfam, sucralos, cyclamat',
  },
];
