import { formatNumber } from './format-number';

const CONTENT_NOUNS = {
  packageCount: 'paket',
  shoppingItemCount: 'liste kaydı',
  expenseCount: 'harcama',
};

type CountName = keyof typeof CONTENT_NOUNS;

type HomeContents = Record<CountName, number> & { hasStockEvents: boolean };

function describeContents(contents: HomeContents): string {
  const parts = (Object.keys(CONTENT_NOUNS) as CountName[])
    .filter((name) => contents[name] > 0)
    .map((name) => `${formatNumber(contents[name])} ${CONTENT_NOUNS[name]}`);
  if (contents.hasStockEvents) parts.push('tüketim geçmişi');
  const lastPart = parts.pop();
  if (!lastPart) return 'Bu evde kayıt yok.';
  return `Evle birlikte ${parts.length > 0 ? `${parts.join(', ')} ve ` : ''}${lastPart} silinir.`;
}

export const homesStrings = {
  title: 'Evler',
  settingsRow: { title: 'Evler ve paylaşım', subtitle: 'Ev ekleyin, ailenizle paylaşın' },
  switcher: (name: string) => `${name}: ev değiştir ya da paylaş`,
  active: 'Şu an açık',
  shared: 'Paylaşılıyor',
  options: (name: string) => `${name}: seçenekler`,
  name: 'Evin adı',
  namePlaceholder: 'Yazlık',
  create: 'Yeni ev',
  rename: 'Adını değiştir',
  renamed: 'Evin adı değişti',
  delete: 'Evi sil',
  deleteConfirmation: (name: string, contents: HomeContents) => ({
    title: `${name} silinsin mi?`,
    message: `${describeContents(contents)} Ev yalnızca bu telefondan silinir. Bu işlem geri alınamaz.`,
    confirmLabel: 'Evi sil',
    isDestructive: true,
  }),
  deleting: 'Ev siliniyor',
  deleted: (name: string) => `${name} silindi`,
  sharingSection: 'Ailenizle birlikte kullanın',
  share: (name: string) => ({ title: 'Evi paylaş', subtitle: `${name} için davet gönderin, eşitleyin` }),
  join: { title: 'Bir eve katıl', subtitle: 'Başka telefondaki evi buraya ekleyin' },
  needsPremium: (name: string) => `“${name}” evine geçmek için Premium gerekir`,
  showPremium: 'İncele',
  premiumNotice: {
    title: 'Birden fazla ev ve paylaşım Premium’da',
    message: 'Açık olan evi kullanmaya devam edebilirsiniz; hiçbir eviniz silinmez.',
  },
};
