import type { VocabularyEntry } from './vocabulary-entry';

/** Dairy and wheat words that name a substitute when a plant precedes them: "badem sütü", "rice flour". */
export const SUBSTITUTES_TR = 'sütü|kreması|yoğurdu|peyniri|irmiği|kepeği|makarnası|eriştesi|maltı';
export const SUBSTITUTES_EN = 'milk|butter|cream|yogurt|yoghurt|flour|semolina|bran|pasta|noodle|malt';

const NUTS_TR = 'fındık|badem|ceviz|kaju|pekan|pikan|makadamya|makademya|makadamia|antepfıstık|şamfıstık';
export const NUTS_EN = 'nut|hazelnut|almond|walnut|cashew|pecan|pistachio|macadamia|filbert|cobnut|treenut';

export const PLANT_ALLERGENS: readonly VocabularyEntry[] = [
  {
    substances: ['gluten'],
    tr: `gluten, gluten içeren tahıl, buğday, durum|ekmeklik|baklavalık|böreklik unu, arpa, çavdar, yulaf,
      yulaf ${SUBSTITUTES_TR}, tritikale, siyez, kavılca, kavulca, gernik, karakılçık, kızılca, kamut,
      dinkel, bulgur, firik, yarma, aşurelik, düğürcük, kuskus, seitan, malt`,
    en: `gluten, cereal containing gluten, wheat, barley, rye, oat, oat ${SUBSTITUTES_EN}, oatmeal,
      triticale, spelt, einkorn, emmer, farro, khorasan, bulgur, bulghur, freekeh, couscous, malt, malted,
      wholemeal, graham`,
    other: `blé, froment, orge, seigle, avoine, épeautre, trigo, cebada, centeno, avena, frumento, orzo,
      segale, grano duro|tenero, gerst, rogge, haver, vete, hvede, grâu, buğda, قمح, القمح, جلوتين, الجلوتين,
      غلوتين`,
    fragments: `buğday, gluten, glutin, yulaf, çavdar, bulgur, arpamalt, wheat, barley, weizen, gerste, roggen, hafer, dinkel,
      tarwe, vetemjöl, hvedemel, pszen, pšeni, пшени, глютен, глутен`,
    fuzzyWords: 'buğday, gluten, çavdar, yulaf, wheat, barley',
  },
  {
    usualSubstances: ['gluten'],
    tr: `un, irmik, kepek, ruşeym, galeta, ekmek, makarna, erişte, şehriye, spagetti, yufka, kadayıf,
      bisküvi, gofret, kraker, kek, kurabiye, mantı, börek, poğaça, pide, lavaş, bazlama, milföy, baklava,
      grissini, kruton, pane harcı, panelenmiş, lazanya, kruvasan, pişmaniye, pizza, çörek, lahmacun,
      gözleme, penne, muffin, profiterol, pandispanya, revani, tulumba, şekerpare, güllaç, katmer, kete,
      peksimet, granola, müsli, kornet, külah, keşkek`,
    en: `flour, semolina, bran, bread, breadcrumb, breaded, rusk, crouton, pasta, macaroni, spaghetti,
      noodle, vermicelli, biscuit, wafer, cracker, cookie, cake, pastry, pretzel, croissant, brownie, kadaif,
      kataifi, kadayif, panko, crumb, dough, sourdough, phyllo, filo, shortbread, waffle, pancake, bagel,
      brioche, lasagne, tagliatelle, fusilli, ravioli, udon, ramen, muesli`,
  },
  {
    substances: ['peanuts'],
    tr: `yer fıstık, yerfıstık, yer fıstık ${SUBSTITUTES_TR}, yerfıstığı ${SUBSTITUTES_TR}, araşit`,
    en: `peanut, groundnut, ground|monkey nut, arachis, peanut|groundnut ${SUBSTITUTES_EN}`,
    other: 'arachide, arachidi, cacahuète, cacahuate, amendoim, arahide, سوداني, السوداني',
    fragments: 'yerfıstı, peanut, erdnuss, erdnuß, pinda, jordnöt, jordnød, kikirik, арахис',
    fuzzyWords: 'yerfıstığı, peanut, peanuts',
  },
  {
    substances: ['nuts'],
    tr: `${NUTS_TR}, ${NUTS_TR} ${SUBSTITUTES_TR}, antep|şam|siirt|boz|kaju fıstık,
      antep|şam|kaju fıstık ${SUBSTITUTES_TR}, brezilya|queensland cevizi|fındığı|kestanesi, sert kabuklu,
      ağaç yemiş, sert kabuklu meyve|yemiş|kuruyemiş, kabuklu meyve|yemiş|kuruyemiş,
      kabuklu kuru yemiş|meyve, kuruyemiş, kuru yemiş, acıbadem, çağla, marzipan, pralin, krokan`,
    en: `${NUTS_EN}, ${NUTS_EN} ${SUBSTITUTES_EN}, tree|brazil nut, marzipan, praline, gianduja, croquant`,
    other: `noisette, amande, noix, pistache, cajou, fruit à coque, nuss, nüsse, nüssen, noten, avellana,
      almendra, nuez, nueces, pistacho, fruto de|con cáscara, fruto seco, nocciola, nocciole, mandorla,
      mandorle, pistacchio, pistacchi, noci, frutta a guscio, بندق, البندق, لوز, اللوز, مكسرات, المكسرات`,
    fragments: `fındık, fındığ, antepfıstı, badem, ceviziçi, hazel, almond, walnut, stachio, cashew, haselnuss,
      haselnuß, walnuss, mandel, pistazie, schalenfr, hazelno, walno, hasselnöt, lješnjak, lešnik, фундук,
      миндал, лешни`,
    fuzzyWords: 'fındık, badem, ceviz, antepfıstığı, hazelnut, hazelnuts, almond, almonds, pistachio, walnut',
  },
  // Without a qualifier, "fıstık" is used for both the peanut and the pistachio.
  {
    substances: ['peanuts', 'nuts'],
    tr: `fıstık, fıstık ${SUBSTITUTES_TR}`,
    fragments: 'fıstık, fıstığ',
    fuzzyWords: 'fıstık, fıstığı',
  },
  {
    substances: ['soybeans'],
    tr: `soya, soya ${SUBSTITUTES_TR}|kıyması, tofu, edamame, miso, tempeh`,
    en: `soy, soya, soybean, soy|soya|soybean ${SUBSTITUTES_EN}, tamari, shoyu, natto`,
    other: 'soia, соя, сои, صويا, الصويا',
    fragments: 'soya, soja, sojin, sojow, sójov, soybean, soylec, соев',
  },
  // Soy sauce is usually brewed with wheat.
  { substances: ['soybeans'], possibleSubstances: ['gluten'], tr: 'soya sosu', en: 'soy|soya sauce' },
  {
    substances: ['sesame'],
    tr: 'susam, tahin, tahan, humus',
    en: 'sesame, sesame flour|butter, tahini, tahina, hummus, houmous, gingelly, gomasio',
    other: 'susan, سمسم, السمسم',
    fragments: 'susam, sesam, sezam, tahin, кунжут, сусам',
    fuzzyWords: 'sesame',
  },
  { usualSubstances: ['gluten', 'sesame'], tr: 'simit' },
  {
    possibleSubstances: ['gluten'],
    tr: 'tahıl, hububat, boza, çiğ köfte, çiğköfte',
    en: 'cereal, grains, multigrain',
  },
  { possibleSubstances: ['sesame'], tr: 'helva, zahter', en: 'halva, halvah, zaatar' },
  { possibleSubstances: ['nuts', 'milk', 'lactose'], tr: 'pesto' },
  { possibleSubstances: ['nuts', 'eggs'], tr: 'nuga, nugat', en: 'nougat' },
  {
    substances: ['celery'],
    tr: 'kereviz',
    en: 'celery, celeriac',
    other: 'céleri, apio, sedano',
    fragments: 'kereviz, selleri, selderij, сельдере',
    fuzzyWords: 'kereviz, celery',
  },
  {
    substances: ['mustard'],
    tr: 'hardal',
    en: 'mustard, mustard flour|bran',
    other: 'moutarde, mostaza, senape, senf',
    fragments: 'hardal, mustard, senfs, senfk, senfm, mosterd, горчи',
    fuzzyWords: 'hardal, mustard',
  },
  {
    substances: ['lupin'],
    tr: 'acı bakla, acıbakla, lupin, lüpen, termiye, tirmis, yahudi baklası',
    en: 'lupin, lupine, lupini, lupin|lupine flour',
    other: 'altramuz, altramuces',
    fragments: 'lupin, acıbakla',
  },
  {
    substances: ['sulphites'],
    tr: `sülfit, kükürt, kükürt|sülfür dioksit, kükürtlenmiş, sülfüröz asit,
      e220|e221|e222|e223|e224|e225|e226|e227|e228`,
    en: 'sulphite, sulfite, sulphur|sulfur dioxide, sulphured, sulfured, so 2',
    other: 'anhydride sulfureux, dioxyde de soufre, anidride solforosa, dióxido de azufre',
    fragments: `sülfit, sulphit, solfit, sulfiet, kükürtdi, schwefeldioxid, geschwefelt, zwaveldioxide,
      сульфит`,
    fuzzyWords: 'sülfit, metabisülfit, metabisulphite, metabisulfite',
  },
];
