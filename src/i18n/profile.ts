import type { DeficitRestriction } from '../domain/health/calorie-target';
import type { Profile } from '../domain/health/profile';

const sexes: Record<Profile['sex'], string> = { female: 'Kadın', male: 'Erkek' };

const goals: Record<Profile['goal'], string> = {
  lose: 'Kilo vermek',
  maintain: 'Korumak',
  gain: 'Kilo almak',
};

const activityLevels: Record<Profile['activity'], { label: string; description: string }> = {
  low: { label: 'Az', description: 'Gün çoğunlukla oturarak geçiyor.' },
  moderate: { label: 'Orta', description: 'Haftada 3–5 gün spor ya da ayakta yapılan bir iş.' },
  high: { label: 'Çok', description: 'Hemen her gün spor ya da ağır bedensel iş.' },
};

const deficitRestrictions: Record<DeficitRestriction, string> = {
  minor: '18 yaşın altında büyüme sürdüğü için hedef, kilonuzu korumaya göre hesaplandı.',
  lowBmi: 'Beden kitle indeksiniz 18,5’in altında olduğu için hedef, kilonuzu korumaya göre hesaplandı.',
};

export const profileStrings = {
  title: 'Profil',
  height: 'Boy (cm)',
  weight: 'Kilo (kg)',
  age: 'Yaş',
  sex: 'Cinsiyet',
  goal: 'Amacınız',
  activity: 'Hareket düzeyi',
  sexes,
  goals,
  activityLevels,
  errors: {
    height: 'Boyunuzu santimetre olarak yazın. Örnek: 180',
    weight: 'Kilonuzu kilogram olarak yazın. Örnek: 72,5',
    age: 'Yaşınızı tam sayı olarak yazın. Örnek: 30',
    sex: 'Hesaplama için birini seçin.',
    outOfRange: (minimum: number, maximum: number) => `${minimum} ile ${maximum} arasında bir değer yazın.`,
  },
  target: 'Günlük hedef',
  targetPending: 'Bilgilerinizi yazınca günlük kalori hedefiniz burada görünür.',
  explanation: 'Nasıl hesaplandı?',
  restingEnergy: 'Dinlenirken harcanan',
  activityFactor: 'Hareket katsayısı',
  goalAdjustment: 'Amacınıza göre',
  noDeficit: 'Hedeften kalori düşülmedi',
  deficitRestrictions,
  raisedToMinimum: (target: string) => `Günlük hedef en az ${target} olur.`,
  disclaimer:
    'Hedef, Mifflin–St Jeor formülüyle yapılan bir tahmindir; tıbbi tavsiye değildir. Bilgileriniz bu telefonda kalır.',
  saved: (target: string) => `Günlük hedefiniz: ${target}`,
};
