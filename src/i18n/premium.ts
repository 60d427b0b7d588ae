import { TRIAL_DAY_COUNT } from '../domain/premium/premium-state';

const PERIOD_NAMES = {
  day: { single: 'Günlük', multiple: 'günde bir' },
  week: { single: 'Haftalık', multiple: 'haftada bir' },
  month: { single: 'Aylık', multiple: 'ayda bir' },
  year: { single: 'Yıllık', multiple: 'yılda bir' },
};

type BillingPeriod = { unit: keyof typeof PERIOD_NAMES; count: number };

export const premiumStrings = {
  title: 'Premium',
  lockedTitle: (featureName: string) => `${featureName} Premium’da`,
  locked: {
    none: {
      message: `${TRIAL_DAY_COUNT} gün ücretsiz deneyebilirsiniz, kart gerekmez.`,
      action: 'Premium’u incele',
    },
    expired: {
      message: 'Premium süreniz doldu. Verileriniz duruyor; abone olunca kaldığınız yerden devam edersiniz.',
      action: 'Premium’a dön',
    },
  },
  statusTitles: {
    none: 'Premium’u deneyin',
    trial: 'Premium denemeniz sürüyor',
    active: 'Premium üyesisiniz',
    expired: 'Premium süreniz doldu',
  },
  statusDetails: {
    none: `${TRIAL_DAY_COUNT} gün ücretsiz, kart gerekmez`,
    active: 'Tüm özellikler açık',
    expired: 'Verileriniz silinmedi',
  },
  remainingTrialDays: (dayCount: number) => (dayCount === 1 ? 'Son gün' : `${dayCount} gün kaldı`),
  benefits: {
    health: { title: 'Sağlık paneli', subtitle: 'Kalori, makrolar ve haftalık eğilimler' },
    diet: { title: 'Diyet ve alerjen uyarıları', subtitle: 'Size uymayan ürünü tararken görün' },
    reports: { title: 'Aylık beslenme raporu', subtitle: 'Ayın özeti tek sayfada' },
    homes: { title: 'Birden fazla ev', subtitle: 'Ayrı kilerler ve ev paylaşımı' },
    themes: { title: 'Üç ek tema', subtitle: 'Nar, Lavanta ve Safran' },
    noAds: { title: 'Reklamsız kullanım', subtitle: 'Hiçbir ekranda reklam yok' },
  },
  price: (displayPrice: string, { unit, count }: BillingPeriod) =>
    `${count === 1 ? PERIOD_NAMES[unit].single : `${count} ${PERIOD_NAMES[unit].multiple}`} ${displayPrice}`,
  priceLoading: 'Fiyat alınıyor…',
  priceUnavailable: 'Fiyat alınamadı. Bağlantınızı kontrol edin.',
  trialTerms: `Deneme ${TRIAL_DAY_COUNT} gün sonra kendiliğinden biter; ücret alınmaz.`,
  trialUsed: 'Ücretsiz deneme yalnızca bir kez sunulur.',
  renewalTerms: (storeName: string) =>
    `Abonelik ücreti ${storeName} hesabınızdan alınır. Dönem bitmeden en az 24 saat önce iptal etmezseniz abonelik otomatik yenilenir. ${storeName} ayarlarından istediğiniz zaman iptal edebilirsiniz.`,
  startTrial: `${TRIAL_DAY_COUNT} gün ücretsiz dene`,
  subscribe: 'Abone ol',
  waiting: 'Lütfen bekleyin…',
  restore: 'Satın alımları geri yükle',
  manage: 'Aboneliği yönet',
  privacy: 'Gizlilik',
  termsOfUse: 'Kullanım koşulları',
  successes: {
    trialStarted: `${TRIAL_DAY_COUNT} günlük Premium denemeniz başladı`,
    purchased: 'Premium aboneliğiniz başladı',
    restored: 'Aboneliğiniz geri yüklendi',
  },
  notices: {
    pending: { title: 'Ödeme onay bekliyor', message: 'Onaylanınca Premium kendiliğinden açılır.' },
    cancelled: { title: 'Satın almadan vazgeçtiniz', message: 'Ücret alınmadı.' },
    failed: {
      title: 'Satın alma tamamlanamadı',
      message: 'Bağlantınızı ve ödeme yönteminizi kontrol edip yeniden deneyin.',
    },
    notSubscribed: {
      title: 'Geri yüklenecek abonelik yok',
      message: 'Mağazada, abone olduğunuz hesapla oturum açtığınızdan emin olun.',
    },
    unreachable: { title: 'Mağazaya ulaşılamadı', message: 'Bağlantınızı kontrol edip yeniden deneyin.' },
    trialRefused: { title: 'Deneme daha önce kullanılmış', message: 'Abone olarak devam edebilirsiniz.' },
    trialFailed: {
      title: 'Deneme başlatılamadı',
      message: 'Uygulamayı kapatıp açtıktan sonra yeniden deneyin.',
    },
  },
};
