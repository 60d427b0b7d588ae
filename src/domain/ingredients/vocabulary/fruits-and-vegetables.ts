import type { VocabularyEntry } from './vocabulary-entry';

/** The fruit, vegetables and legumes that count towards the Nutri-Score. Tubers and nuts do not. */
export const FRUITS_AND_VEGETABLES: VocabularyEntry = {
  tr: `elma, armut, ayva, kayısı, şeftali, nektarin, erik, kiraz, vişne, çilek, ahududu, frambuaz, böğürtlen,
    dut, karadut, yaban mersini, yabanmersini, mürver, aronya, turna yemişi, frenk üzümü, çarkıfelek,
    kızılcık, üzüm, incir, hurma, nar, portakal, mandalina, limon, greyfurt, muz, kivi, ananas, mango,
    avokado, kavun, karpuz, zeytin, zeytinyağ, mantar, salça, domates, biber, kırmızıbiber, jalapeno,
    patlıcan, kabak, balkabağı, salatalık, hıyar, kornişon, havuç, pancar, turp, soğan, sarımsak, sarmısak,
    pırasa, lahana, karnabahar, brokoli, ıspanak, pazı, marul, roka, semizotu, maydanoz, dereotu, enginar,
    bamya, kuşkonmaz, bezelye, fasulye, barbunya, börülce, bakla, nohut, leblebi, mercimek`,
  en: `apple, pear, quince, apricot, peach, nectarine, plum, prune, cherry, strawberry, raspberry,
    blackberry, mulberry, blueberry, cranberry, elderberry, aronia, passion fruit, currant, blackcurrant,
    grape, raisin, sultana, fig, dates, pomegranate, orange, mandarin, lemon, lime, grapefruit, banana, kiwi,
    pineapple, mango, avocado, melon, watermelon, olive, tomato, pepper, aubergine, eggplant, courgette,
    zucchini, pumpkin, butternut, cucumber, gherkin, carrot, beet, beetroot, radish, turnip, onion, garlic,
    leek, cabbage, cauliflower, broccoli, spinach, lettuce, parsley, dill, artichoke, okra, asparagus, pea,
    chickpea, mushroom, white|red|black|green|kidney|broad|mung|borlotti bean, lentil`,
};
