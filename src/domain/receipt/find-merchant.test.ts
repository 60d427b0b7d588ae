import { splitLines } from '../../../tests/support/ocr-layout';
import { findMerchant } from './find-merchant';
import { readRows } from './read-rows';

test.each([
  ['E-Arşiv Fatura\nBIM BIRLESIK MAGAZALAR A.S.', 'BİM'],
  ['M.Adı: Çarşı / M.Kodu: 12\nA101 YENİ MAĞAZACILIK A.Ş.', 'A101'],
  ['BİM BİRLEŞİK MAĞAZALAR A.Ş.\nFİLE MARKET', 'File'],
  ['TOPLAM *10,00\nwww.migros.com.tr', 'Migros'],
  ['LALE KAFE\nMİGROS AVM KAT 2', 'Lale Kafe'],
  ['LALE BÜFE\nMİGROS SÜT %1 *30,00', 'Lale Büfe'],
  ['TEŞEKKÜR EDERİZ\nDENİZ KASABI', 'Deniz Kasabı'],
  ['YILDIZ FIRINI TİC.LTD.ŞTİ.', 'Yıldız Fırını'],
  ['SATIŞ\nDENİZ KASABI', 'Deniz Kasabı'],
  ['MÜŞTERİ NÜSHASI\nDENİZ KASABI', 'Deniz Kasabı'],
  ['GİDER PUSULASI\nDENİZ KASABI', 'Deniz Kasabı'],
  ['DENIZ TICARET', 'Deniz Ticaret'],
  ['ET VE BALIK PAZARI', 'Et ve Balık'],
])('reads the merchant of %j as %s', (text, expectedName) => {
  expect(findMerchant(readRows(splitLines(text)))).toBe(expectedName);
});

test.each(['GÜL MAH. LALE SOK. NO:4\nÇANKAYA', 'EKMEK %1 *15,00\nKASİYER', 'TOPLAM\n*15,00'])(
  'finds no merchant when the photo starts at %j',
  (text) => {
    expect(findMerchant(readRows(splitLines(text)))).toBeNull();
  },
);
