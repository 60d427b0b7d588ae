import type { Vocabulary } from './vocabulary';

/** Brands and product lines whose goods are nearly all in one category. */
export const BRANDS: Vocabulary = {
  dairy: `activia, danone, danino, actimel, sütaş, içim, eker, tahsildaroğlu, muratbey, bahçıvan, yörsan,
    teksüt, ekici, president, kiri, la vache qui rit, babybel, philadelphia, becel, teremyağ, altınkılıç,
    lurpak`,
  meat: `banvit, şenpiliç, beypiliç, erpiliç, gedik, lezita, namet, maret, polonez, aytaç, şahin, apikoğlu,
    coşkun, cumhuriyet, uzman kasap`,
  bakery: `uno, untad, wasa`,
  breakfast: `balparmak, anavarza, marmarabirlik, fora, nesfit, kellogg's, coco pops, cheerios, bee'o,
    chokella`,
  staples: `knorr, maggi, barilla, nuh'un ankara, pastavilla, indomie, reis, yayla, tukaş, öncü, yudum,
    komili, kristal, biryağ, sinangil, söke, bağdat, calve, heinz, hellmann's, kemal kükrer, kühne, dardanel,
    pakmaya, kenton, billur, berrak`,
  snacks: `lay's, ruffles, doritos, cheetos, pringles, patos, çerezza, tadım, peyman, milka, toblerone, lindt,
    godiva, ferrero, kinder, snickers, twix, bounty, kitkat, kit kat, oreo, haribo, bebeto, yupo, oneo, falım,
    first, vivident, mentos, olips, tofita, topitop, chupa chups, skittles, albeni, çokonat, çokoprens,
    çokomel, dido, halley, hanımeller, biskrem, ikram, rondo, probis, dankek, çizi, krispi, laviva, caramio,
    coco star, browni, popkek, topkek, burçak, tutku, benimo, crax, canga, karam, hoşbeş, eti cin, eti puf,
    damak, biscolata, altınbaşak, ozmo, züber`,
  beverages: `lipton, çaykur, doğadan, ofçay, ahmad, jacobs, tchibo, starbucks, lavazza, nespresso, illy,
    mehmet efendi, cappy, dimes, meysu, aroma, juss, exotic, fuse tea, didi, schweppes, yedigün, fruko,
    çamlıca, uludağ, beypazarı, kızılay, sırma, freşa, erikli, saka, hamidiye, red bull, redbull, burn,
    monster, powerade, efes, tuborg`,
  frozen: `golf, panda`,
  baby: `sleepy, hero, wee`,
  cleaning: `ariel, omo, persil, alo, bingo, rinso, tursil, perwoll, yumoş, vernel, fairy, pril, finish,
    calgon, ace, vanish, kosla, porçöz, asperox, cillit bang, mr muscle, marc, bref, pronto, dixi, ernet,
    frosch, mintax, vileda, parex, scotch brite, koroplast, glade, air wick, airwick, febreze, raid, selpak,
    solo, papia, familia, sofia, maylo`,
  personalCare: `nivea, dove, rexona, axe, old spice, elidor, pantene, head shoulders, clear, elseve, gliss,
    blendax, bioxcin, syoss, palette, koleston, garnier, l'oreal, maybelline, flormar, golden rose, pastel,
    neutrogena, bepanthol, arko, gillette, derby, permatik, veet, sesu, colgate, signal, sensodyne, ipana,
    parodontax, oral b, listerine, palmolive, hacı şakir, le petit marseillais, molped, kotex, durex,
    eyüp sabri tuncer`,
  other: `duracell, energizer, varta, osram, paşabahçe, tefal, karaca, arçelik, beko, vestel, arzum, sinbo,
    samsung, xiaomi, lego, barbie, hot wheels, play doh, faber castell, pritt`,
};

/** Brands that span several categories, under the one that has most of their goods. */
export const MULTI_CATEGORY_BRANDS: Vocabulary = {
  dairy: `pınar, sek, dost, yörükoğlu, sana`,
  breakfast: `koska, seyidoğlu, nesquik`,
  staples: `tat, tamek, burcu, penguen, duru, bizim, dr oetker`,
  snacks: `ülker, eti, torku, şölen, nestle, kent, kahve dünyası`,
  beverages: `doğuş, hayat`,
};
