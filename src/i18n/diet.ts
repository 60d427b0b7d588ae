import type { Diet } from '../domain/diet/diet';
import type { UnnamedSource } from '../domain/ingredients/find-unnamed-sources';
import type { Presence } from '../domain/ingredients/substance';
import type { Allergen } from '../domain/product/allergen';
import { allergenNames } from './vocabulary';

const diets: Record<Diet, { title: string; subtitle: string }> = {
  vegan: { title: 'Vegan', subtitle: 'Et, balık, süt, yumurta ve bal' },
  vegetarian: { title: 'Vejetaryen', subtitle: 'Et, balık, jelatin ve karmin' },
  glutenFree: { title: 'Glutensiz', subtitle: 'Buğday, arpa, çavdar ve yulaf' },
  lactoseFree: { title: 'Laktozsuz', subtitle: 'Laktoz içeren süt ürünleri' },
  halal: { title: 'Helal', subtitle: 'Domuz, alkol, kaynağı belirsiz jelatin ve karmin' },
  lowSugar: { title: 'Az şekerli', subtitle: '100 g’da 5 g’ı, 100 ml’de 2,5 g’ı aşan şeker' },
};

function joinAllergenNames(allergens: readonly Allergen[]): string {
  return allergens.map((allergen) => allergenNames[allergen]).join(', ');
}

export const presenceVerbs: Record<Presence, string> = { contains: 'içerir', mayContain: 'içerebilir' };

/** `Süt içerir` */
export function formatAllergen(allergen: Allergen, presence: Presence): string {
  return `${allergenNames[allergen]} ${presenceVerbs[presence]}`;
}

export const dietStrings = {
  title: 'Diyet ve alerjiler',
  description: 'Taradığınız ürün size ya da evdekilere uymuyorsa uyarır.',
  activeAllergyAlerts: 'Alerji uyarıları sürüyor',
  personAllergies: (name: string, allergens: readonly Allergen[]) =>
    `${name}: ${joinAllergenNames(allergens)}`,
  person: 'Kişi',
  ownProfile: 'Ben',
  addMember: 'Kişi ekle',
  memberName: 'Kişinin adı',
  confirmMember: 'Ekle',
  duplicateMember: 'Bu adla bir kişi zaten var.',
  deleteMember: 'Bu kişiyi sil',
  memberDeleted: (name: string) => `${name} silindi`,
  dietSection: 'Diyetler ve kaçınılan içerikler',
  diets,
  allergySection: 'Alerjiler',
  notVerified: 'Tercihleriniz için doğrulanmadı',
  disclaimer:
    'Uyarılar ürün kayıtlarına dayanır; kayıtlar eksik ya da eski olabilir. Etiketi her zaman okuyun.',
};

export const allergenStrings = {
  /** `null` is the user. */
  savedAllergy: (names: (string | null)[]) => `alerji: ${names.map((name) => name ?? 'siz').join(', ')}`,
  foundInName: (words: string) => `adında “${words}”`,
  noneListed: 'İçindekilerde alerjen geçmiyor',
  notVerified: {
    missing: 'Alerjenler doğrulanmadı: içindekiler listesi yok.',
    unreadable: 'Alerjenler doğrulanmadı: içindekiler listesi tam okunamadı.',
  },
  unnamedSource: ({ allergen, words }: UnnamedSource) =>
    `${allergenNames[allergen]} doğrulanmadı: “${words}” için kaynak belirtilmemiş.`,
  hidden: (allergens: Allergen[]) =>
    `Ürün kaydından kaldırdığınız alerjenler: ${joinAllergenNames(allergens)}.`,
};
