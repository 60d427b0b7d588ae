import { commonStrings } from './common';

export const voiceStrings = {
  start: 'Sesle ekle',
  stop: 'Dinlemeyi bitir',
  listening: 'Dinliyorum…',
  noSpeech: 'Ses algılanmadı. Mikrofona dokunup yeniden söyleyin.',
  failed: 'Ses tanıma çalışmadı. Yeniden deneyin ya da yazarak ekleyin.',
  permissionDenied: {
    title: 'Mikrofon izni gerekli',
    message: 'Sesle eklemek için mikrofona izin verin. Sesiniz telefonda işlenir, hiçbir yere gönderilmez.',
    confirmLabel: commonStrings.openSystemSettings,
  },
  unavailable: {
    title: 'Sesle ekleme kullanılamıyor',
    message:
      'Bu telefon Türkçe konuşmayı internetsiz tanıyamıyor. Sesiniz telefondan çıkmasın diye bu özellik kapalı; ürünleri yazarak ekleyin.',
  },
  downloadModel: {
    title: 'Türkçe dil paketi gerekli',
    message: 'Sesinizin telefondan çıkmadan tanınması için paket bir kez indirilir.',
    confirmLabel: 'İndir',
  },
  downloading: 'Dil paketi indiriliyor…',
  downloadResults: {
    installed: 'Dil paketi hazır. Mikrofona dokunup söyleyin.',
    pending: 'İndirme bitince mikrofona yeniden dokunun.',
    failed: 'Dil paketi indirilemedi. Bağlantınızı kontrol edip yeniden deneyin.',
  },
};
