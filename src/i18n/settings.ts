import { appearanceStrings } from './appearance';
import { privacyStrings } from './privacy';

export const aboutStrings = {
  title: 'Hakkında',
  version: (version: string) => `Sürüm ${version}`,
  contact: 'Bize yazın',
  dataSources: 'Veri kaynakları',
  design: 'Yazı tipi ve simgeler',
  credits: {
    openFoodFacts: {
      title: 'Open Food Facts',
      subtitle: 'Barkodlu ürünlerin bilgileri, gönüllülerin derlediği bu açık veritabanından gelir.',
    },
    databaseLicence: {
      title: 'Open Database License (ODbL)',
      subtitle: 'Open Food Facts veritabanının lisansı',
    },
    contentsLicence: { title: 'Database Contents License', subtitle: 'Open Food Facts kayıtlarının lisansı' },
    foodDataCentral: {
      title: 'USDA FoodData Central',
      subtitle: 'Barkodsuz gıdaların besin değerleri; kamu malı',
    },
    foodKeeper: { title: 'USDA FoodKeeper', subtitle: 'Tahmini saklama süreleri; kamu malı' },
    inter: { title: 'Inter', subtitle: 'Yazı tipi; SIL Open Font License 1.1' },
    lucide: { title: 'Lucide', subtitle: 'Simgeler; ISC lisansı' },
  },
  disclaimer: {
    title: 'Ambalajdaki bilgi esastır',
    message:
      'Ürün bilgileri eksik ya da hatalı olabilir; bazı değerler tahminidir. Uygulama tıbbi tavsiye vermez.',
  },
};

export const reminderSettingsStrings = {
  title: 'Hatırlatmalar',
  daysBefore: (dayCount: number) => `${dayCount} gün önce`,
  leadTime: (dayCount: number) => `Tarihinden ${dayCount} gün önce hatırlat`,
  dayCount: 'Gün sayısı',
  time: 'Bildirim saati',
  timeHint: 'Örnek: 9, 930 ya da 18:30',
  suggestedTimes: 'Önerilen saatler',
  timeErrors: {
    unreadable: 'Saati 9, 930 ya da 18:30 gibi yazın.',
    outOfRange: 'Saat 00:00 ile 23:59 arasında olmalı.',
  },
  saved: 'Hatırlatma ayarları kaydedildi',
  permissionGranted: {
    title: 'Bildirimler açık',
    message: 'Tarihi yaklaşan ürünler günde tek bildirimde toplanır.',
  },
  permissionMissing: {
    title: 'Bildirimler kapalı',
    message: 'Tarihi yaklaşan ürünleri yalnızca uygulamayı açınca görürsünüz.',
  },
  grantPermission: 'Bildirimlere izin ver',
};

export const settingsStrings = {
  title: 'Ayarlar',
  sections: { preferences: 'Tercihler', data: 'Veriler ve paylaşım', app: 'Uygulama' },
  rows: {
    profile: { title: 'Profil', subtitle: 'Boy, kilo ve günlük kalori hedefi' },
    diet: { title: 'Diyet ve alerjiler', subtitle: 'Size uymayan ürünlerde uyarı' },
    appearance: { title: appearanceStrings.title, subtitle: 'Tema, açık ve koyu mod' },
    accessibility: { title: appearanceStrings.accessibility, subtitle: 'Renk körlüğü, büyük düğmeler' },
    contributions: { title: 'Katkılarım', subtitle: 'Toplulukla paylaştığınız ürünler' },
    liveSync: { title: 'Canlı eşitleme', subtitle: 'Aynı kiler, evdeki her telefonda' },
    privacy: { title: privacyStrings.title, subtitle: 'Telefonda ne kalır, ne çıkar' },
    about: { title: aboutStrings.title, subtitle: 'Sürüm, kaynaklar ve lisanslar' },
  },
  comingSoon: 'Yakında',
  erase: 'Tüm verilerimi sil',
};

export const eraseDataStrings = {
  title: 'Tüm verileriniz silinsin mi?',
  erased: {
    title: 'Bu telefondan silinecekler',
    subtitle:
      'Evleriniz, kileriniz, listeleriniz, harcamalarınız, sağlık kayıtlarınız, hatırlatmalarınız ve ayarlarınız.',
  },
  retained: {
    title: 'Değişmeyecekler',
    subtitle:
      'Aboneliğiniz iptal edilmez, deneme hakkınız yenilenmez. Başka bir yere kaydettiğiniz dosyalar silinmez.',
  },
  confirmation: 'Geri alınamayacağını biliyorum',
  erase: 'Kalıcı olarak sil',
};
