import type { Vocabulary } from './vocabulary';

/** Words and brands that decide the category whatever the head noun is: `Kedi Şampuanı`, `Feast Brokoli`. */
export const OVERRIDES: Vocabulary = {
  frozen: `dondurulmuş, donuk, frozen, dondurma, dondurması, ice cream, superfresh, super fresh, feast, iglo,
    algida, magnum, cornetto, carte d'or, carte d or, calippo, viennetta, nogger, haagen dazs, ben jerry's,
    ristorante, guseppe, mccain, lapestos, frigola, pek food`,
  baby: `bebek, bebe, baby, biberon, emzik, emziği, pişik, yenidoğan, yeni doğan, emzirme, dalin, prima,
    molfix, canbebe, huggies, pampers, cicibebe, aptamil, bebelac, milupa, hipp, sma, similac, humana,
    evolvia, bebelan, gerber, mustela, chicco, avent, mamajoo, nuk, babyjem, bebedor, lansinoh, sudocrem,
    bübchen, unibaby, babyturco, goon, pediasure, golden goat`,
  pet: `kedi, köpek, kediler, köpekler, cat, dog, kitten, puppy, muhabbet kuşu, kanarya, papağan, kemirgen,
    hamster, akvaryum, evcil hayvan, whiskas, felix, friskies, pedigree, purina, pro plan, proplan,
    royal canin, dreamies, gourmet gold, sheba, goody, bonnie, reflex, catsan, sanicat, vitakraft, gimcat,
    eurogold, trixie`,
};
