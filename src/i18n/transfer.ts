import type { TransferFailure } from '../domain/transfer/transfer-error';

export const transferStrings = {
  reading: 'Veriler kontrol ediliyor',
  percent: (fraction: number) => `%${Math.floor(fraction * 100)}`,
  proceed: 'Devam',
  codeHint: 'Büyük-küçük harf ve boşluklar fark etmez.',
  incompleteCode: 'Kod 26 harf ve rakamdan oluşur. Eksik ya da fazla yazmış olabilirsiniz.',
  wrongCode: 'Bu kod bu dosyayı açmıyor. Kodu kontrol edip yeniden deneyin.',
  failures: {
    foreignFile: {
      title: 'Bu bir Akıllı Kiler dosyası değil',
      message: 'Adı .kiler ile biten dosyayı seçin. Verileriniz değişmedi.',
    },
    newerFormat: {
      title: 'Uygulamayı güncelleyin',
      message: 'Bu veriler Akıllı Kiler’in daha yeni bir sürümüyle hazırlanmış. Verileriniz değişmedi.',
    },
    wrongKind: {
      title: 'Bu dosya burada açılmaz',
      message:
        'Yedekler “Yedekten geri yükle” ile, paylaşılan evler “Bir eve katıl” ile açılır. Verileriniz değişmedi.',
    },
    truncated: {
      title: 'Dosya eksik',
      message: 'Dosyanın tamamı inmemiş olabilir. Yeniden indirip deneyin. Verileriniz değişmedi.',
    },
    altered: {
      title: 'Dosya bozulmuş',
      message: 'Dosya hazırlandıktan sonra değişmiş. Başka bir kopyasını deneyin. Verileriniz değişmedi.',
    },
    invalidContent: {
      title: 'Geçersiz kayıt var',
      message: 'Okunamayan bir kayıt bulunduğu için işlem durduruldu. Verileriniz değişmedi.',
    },
    tooLarge: {
      title: 'Dosya çok büyük',
      message: 'Bir dosya en fazla 100 MB, açılmış hâliyle 500 MB olabilir. Verileriniz değişmedi.',
    },
    missingChanges: {
      title: 'Bu karekod başka bir telefon için',
      message:
        'Gönderen telefon önce bu telefonun karekodunu okutmalı ya da sizi davet etmeli. Verileriniz değişmedi.',
    },
    unknown: {
      title: 'İşlem tamamlanamadı',
      message: 'Verileriniz değişmedi. Telefonda boş yer olduğundan emin olup yeniden deneyin.',
    },
  } satisfies Record<TransferFailure | 'unknown', { title: string; message: string }>,
};
