/**
 * Display names with the folded text that identifies them. A name that is also an ordinary word needs the word
 * after it. A subsidiary precedes its owner, whose company name is on its receipts too.
 */
export const CHAIN_STORES: [string, RegExp][] = [
  ['File', /^file\b|\bfile ?market/],
  ['Macrocenter', /macro ?center/],
  ['BİM', /\bb[il1]m(?:\b|birlesik)|birlesik ?magazalar/],
  ['A101', /\ba[ .-]?1[0o]1(?: ?yen|\.com|$)|^a1[0o]1\b|^yeni ?magazacilik/],
  ['ŞOK', /s[o0]k ?market|^sok$/],
  ['Migros', /\b[mh].?gr[o0]s(?!s)/],
  ['CarrefourSA', /carrefour/],
  ['Tarım Kredi', /tarim ?kredi/],
  ['Metro', /metro ?gros/],
  ['Bizim Toptan', /bizim ?toptan/],
  ['Hakmar', /hakmar/],
  ['Happy Center', /happy ?center/],
  ['Onur Market', /\bonur ?market/],
  ['Yunus Market', /yunus ?market/],
  ['Çağdaş Market', /cagdas ?market/],
  ['Akyurt', /akyurt ?(?:super|market|\.com)/],
  ['Mopaş', /\bmopas\b/],
  ['Gratis', /\bgratis/],
  ['Watsons', /watsons/],
  ['Rossmann', /rossmann/],
  ['LC Waikiki', /waikiki/],
];
