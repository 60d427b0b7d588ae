import { getLocalDate, type LocalDate } from '../domain/calendar/local-date';
import { formatRelativeDate } from './format-date';
import { formatTimeOfDay } from './format-time-of-day';

export function formatExchangeTime(timeMs: number | null | undefined, today: LocalDate): string {
  if (!timeMs) return 'henüz yok';
  const time = new Date(timeMs);
  return `${formatRelativeDate(getLocalDate(time), today)} ${formatTimeOfDay(time.getHours() * 60 + time.getMinutes())}`;
}

export const sharingStrings = {
  title: 'Evi paylaş',
  premium: {
    featureName: 'Ev paylaşımı',
    description: 'Aynı kileri ve alışveriş listesini ailenizle birlikte kullanın.',
  },
  introduction: (homeName: string) =>
    `${homeName}, telefonlar arasında şifreli karekod ya da dosyayla eşitlenir. Sağlık verileriniz paylaşılmaz.`,
  lastSent: (timeText: string) => `Son gönderilen: ${timeText}`,
  lastReceived: (timeText: string) => `Son alınan: ${timeText}`,
  invite: { title: 'Birini davet et', subtitle: 'Her yeni telefon için bir kez' },
  sendQr: { title: 'Karekodla gönder', subtitle: 'Telefonlar yan yanayken' },
  sendFile: { title: 'Dosyayla gönder', subtitle: 'Mesajla ya da e-postayla' },
  includeFinances: { title: 'Harcamaları ve fiyatları ekle', subtitle: 'Yalnızca dosyayla gider' },
  receiveQr: 'Karekodla al',
  receiveFile: 'Dosyadan al',
  preparing: 'Kayıtlar hazırlanıyor',
  fileName: (date: string) => `akilli-kiler-ev-${date}`,
  done: 'Bitti',
  qrCode: 'Karekod',
  pairingCode: 'Ev kodu',
  inviteInstruction:
    'Diğer telefonda “Bir eve katıl”ı seçip bu karekodu okutun. İki telefonda da Premium gerekir.',
  inviteScanned: 'Diğer telefon katıldı',
  remoteInvite: 'Yan yana değilseniz',
  remoteInviteMessage:
    'Dosyayı gönderin, bu ev kodunu da ayrı bir yoldan söyleyin. Kod yalnızca bir kez sorulur.',
  tooLargeForQr: {
    title: 'Karekodla 30 saniyeden uzun sürer',
    message: 'Bu kadar kayıt dosyayla daha çabuk gider.',
  },
  inviteNeedsFile: {
    title: 'Bu karekodda yalnızca ev kodu var',
    message: 'Kayıtlar karekoda sığmıyor; dosyayla gönderin.',
  },
  requestInstruction:
    'Diğer telefonda “Karekodla gönder”i seçip bu karekodu okutun. Sonra siz onunkini okutun.',
  scanRequestInstruction: 'Diğer telefonda “Karekodla al”ı seçin ve çıkan karekodu okutun',
  framesInstruction: 'Şimdi diğer telefon bu karekodu okutsun. Okuma bitene kadar ekranı açık tutun.',
  wrongRequest: {
    title: 'Bu karekod bu ev için değil',
    message:
      'Diğer telefonda aynı evi açıp “Karekodla al”ı seçin. O telefon bu eve katılmadıysa önce davet edin.',
  },
  notPrepared: { title: 'Karekod hazırlanmadı', message: 'Diğer telefonun karekodunu yeniden okutun.' },
  wrongFrames: {
    title: 'İki telefon da almayı bekliyor',
    message: 'Diğer telefonda “Karekodla gönder”i seçin.',
  },
  scan: 'Karekodu okut',
  scanInstruction: 'Diğer telefondaki karekodu çerçevede tutun',
  codeScanned: 'Ev kodu alındı. Şimdi diğer telefonun gönderdiği dosyayı seçin.',
  frameProgress: (receivedCount: number, frameCount: number) =>
    `${receivedCount} / ${frameCount} parça okundu`,
  cameraReason: 'Diğer telefondaki karekodu okumak için kamera gerekir. Görüntü kaydedilmez.',
  join: {
    title: 'Bir eve katıl',
    message:
      'Evin bulunduğu telefonda Kiler’in üstündeki ev adına dokunun; “Evi paylaş”, sonra “Birini davet et”i seçin.',
  },
  codeRequest: 'Bu eve ilk kez katılıyorsunuz. Gönderenin “Birini davet et” ekranındaki kodu bir kez yazın.',
  preview: {
    newHome:
      'Bu ev telefonunuza eklenecek. Alerjiler paylaşılmaz; uyarı almak için bu telefonda Ayarlar’dan ayrıca seçin.',
    changes: 'Bunlar sizin kayıtlarınızla birleştirilecek.',
    noChanges: 'Yeni bir şey yok; bu telefon güncel.',
    changeKinds: {
      addedPackage: 'Yeni paket',
      editedPackage: 'Düzenlenen paket',
      deletedPackage: 'Silinen paket',
      stockEvent: 'Tüketim kaydı',
      shoppingItem: 'Liste değişikliği',
      product: 'Ürün bilgisi',
      expense: 'Harcama ve bütçe',
      homeName: 'Evin adı',
    },
    removeUnusedHome: (name: string) => ({
      title: `Boş duran “${name}” kaldırılsın`,
      subtitle: 'Bu telefonda açılmış, içine hiçbir şey eklenmemiş',
    }),
    join: 'Eve katıl',
    merge: 'Birleştir',
  },
  sendInReturn: 'Siz de gönderin',
  merging: 'Kayıtlar birleştiriliyor',
  merged: (homeName: string) => `${homeName} bu telefonda güncel`,
};
