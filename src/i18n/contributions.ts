import type { ContributionFailure } from '../domain/open-food-facts/contribution-failure';

const failures: Record<ContributionFailure, string> = {
  unavailable: 'Open Food Facts’e ulaşılamadı',
  noAccount: 'Bu sürümde paylaşım kapalı',
  invalidCredentials: 'Uygulamanın hesabı kabul edilmedi',
  inStoreBarcode: 'Mağazaya özel barkodlar paylaşılmaz',
  invalidBarcode: 'Barkod geçersiz sayıldı',
  otherProductType: 'Barkod gıda dışı bir ürüne ait',
  responseTooLarge: 'Ürünün mevcut kaydı okunamadı',
  editRefused: 'Open Food Facts katkıyı kabul etmedi',
};

export const contributionStrings = {
  title: 'Katkılarım',
  failedGroup: 'Gönderilemeyenler',
  waitingGroup: 'Sırada bekleyenler',
  failures,
  waiting: 'Birazdan gönderilecek',
  waitingForRetry: (attemptCount: number) => `${attemptCount} kez denendi; yeniden denenecek`,
  waitingForNetwork: 'Bağlantı gelince gönderilecek',
  retry: (name: string) => `${name}: yeniden dene`,
  delete: (name: string) => `${name}: katkıyı sil`,
  deleted: 'Katkı silindi',
  emptyState: {
    title: 'Bekleyen katkı yok',
    message:
      'Bir ürünü eklerken ya da düzenlerken “Toplulukla paylaş”ı seçerseniz gönderilene kadar burada görünür.',
  },
  unavailableState: {
    title: 'Paylaşım bu sürümde kapalı',
    message: 'Eklediğiniz ürünler yalnızca telefonunuzda kalır.',
  },
};
