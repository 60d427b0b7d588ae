import { MAX_OCR_LINE_COUNT } from '../domain/limits';
import { formatNumber } from './format-number';

export const textCaptureStrings = {
  permissionReason: 'Yazıyı okumak için kamera gerekir. Fotoğraf telefonda okunur ve hemen silinir.',
  takePhoto: 'Fotoğraf çek',
  takeNextPhoto: 'Devamını çek',
  finish: 'Bitti',
  typeInstead: 'Elle yaz',
  reading: 'Okunuyor',
  nextPhotoInstruction: (photoCount: number) =>
    `${photoCount} fotoğraf okundu. Devamı varsa son birkaç satırı da alarak çekin.`,
  failures: {
    failed: { title: 'Fotoğraf okunamadı', message: 'Yeniden çekin ya da elle yazın.' },
    nothingFound: {
      title: 'Aranan bilgi bulunamadı',
      message: 'Yaklaşın, telefonu sabit tutun ve yeniden çekin.',
    },
    tooManyLines: {
      title: 'Çok fazla yazı var',
      message: `En fazla ${formatNumber(MAX_OCR_LINE_COUNT)} satır okunabilir. Yalnızca gereken kısmı çekin.`,
    },
  },
};
