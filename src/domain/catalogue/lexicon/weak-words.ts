import type { Vocabulary } from './vocabulary';

/** Nouns that often name the flavour, scent or material of another product. All catalogue produce is one too. */
export const INGREDIENT_NOUNS: Vocabulary = {
  produce: `meyve, sebze, ot, salata, filiz, papaya, pomelo, liçi, çarkıfelek, passion fruit, altın çilek,
    rambutan, mangostan, karambola, pepino, muşmula, kızılcık, çağla, frenk üzümü, frenk soğanı, hindiba,
    radika, ısırgan, ebegümeci, şevketi bostan, madımak, deniz börülcesi, endivyen, lolorosso, lollo rosso,
    acur, limon otu, maskolin, bebek havuç, baby havuç, bebek patates, baby patates, bebek roka, baby roka,
    bebek enginar, bergamot, apple, banana, tomato, potato, lemon`,
  dairy: `süt, yoğurt, peynir, krema, kaymak, tereyağı, yumurta, cheddar, parmesan, milk, cheese, butter,
    eggs`,
  meat: `et, dana eti, tavuk, piliç, hindi, balık, somon, kanat, chicken, beef, salmon`,
  bakery: `tatlı, hamur, çörek, tiramisu, cheesecake`,
  breakfast: `bal, yulaf, tahin, pekmez, zeytin, ezme, gevrek, honey`,
  staples: `şeker, tuz, yağ, un, sos, kakao, vanilya, tarçın, karanfil, kekik, susam, haşhaş, çörek otu, chia,
    kinoa, pirinç, buğday, karabuğday, nohut, mercimek, fasulye, baharat, karabiber, köri, karbonat,
    deniz tuzu, tohum, maya, kişniş, anason, safran, arpa, paprika, barbunya, börülce, sugar, salt, rice, oil`,
  snacks: `çikolata, sütlü çikolata, bitter çikolata, beyaz çikolata, fındık, fıstık, ceviz, badem,
    antep fıstığı, yer fıstığı, kaju, hurma, karamel, çekirdek, chocolate, almond, hazelnut, peanut, nuts`,
  beverages: `su, kahve, ıhlamur, kuşburnu, papatya, water`,
  frozen: `buz`,
  cleaning: `sünger, bez, mendil, havlu, eldiven`,
  personalCare: `pamuk, krem, jel, jöle, kese, maske, köpük, fırça, boya`,
  other: `kalem`,
};

/** Words that suggest a category when the name has nothing better. */
export const HINTS: Vocabulary = {
  dairy: `yağlı, tam yağ, yarım yağ, laktozsuz, probiyotik, kaymaklı, olgunlaştırılmış, inek, keçi, koyun,
    manda, tulum`,
  meat: `dana, kuzu, sığır, füme, fileto, but, göğüs, kemikli, kemiksiz, ızgara, şiş, kebap, burger, sote,
    kasap, marine, derisiz, yürek, beyin, kelle`,
  bakery: `mayalı, fırın, kepekli, sandviç, tuzlu, roll`,
  breakfast: `kahvaltılık, kahvaltı, sele, çizik, kalamata, kalibre`,
  staples: `toz, pilavlık, karışımı, ton`,
  snacks: `fındıklı, fıstıklı, kremalı, karamelli, yulaflı, bitter, çıtır, atıştırmalık, snack, choco`,
  beverages: `gazlı, sıkma, aromalı, zero, shot, pet`,
  cleaning: `çamaşır, bulaşık, temizlik, yüzey, hijyen, yıkama, wc, klozet, tuvalet, kireç, leke, matik,
    mikrofiber, konsantre, kokusu, ferahlığı`,
  personalCare: `saç, cilt, yüz, vücut, diş, ağız, göz, dudak, tırnak, kirpik, kaş, ayak, tıraş, traş, sakal,
    makyaj, bakım, güneş, duş, spf, nemlendirici, men, women, kadın, erkek, hair, body, face, skin, sprey,
    kumral, kepek`,
  baby: `junior, maxi, midi, newborn`,
  pet: `kuş, ödül, yavru, kısırlaştırılmış`,
  other: `bardak, tabak, kase, top, set, seti, oto, usb, led, cm, mm, watt`,
};

/** Hints that say how a fruit or vegetable was processed, which moves it out of produce. */
export const PROCESSING_HINTS: Vocabulary = {
  staples: `konserve, konservesi, kavanoz, haşlanmış, közlenmiş, öğütülmüş, salamura, tozu, pickled`,
  snacks: `çikolatalı, kakaolu, kaplamalı, kaplı, dolgulu, kavrulmuş, kurutulmuş, kurusu, dried, roasted`,
};
