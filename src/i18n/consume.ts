import type { ConsumptionOutcome } from '../domain/stock/consumption';
import type { PresetKind } from '../domain/stock/consumption-presets';

const outcomes: Record<ConsumptionOutcome, { label: string; description: string }> = {
  eaten: { label: 'Ben yedim', description: 'Yemek günlüğünüze de yazılır.' },
  used: { label: 'Evde kullanıldı', description: 'Yalnızca kilerden düşülür.' },
  discarded: { label: 'Atıldı', description: 'İsraf sayılır, bitiş tahminini etkilemez.' },
};

const presets: Record<PresetKind, string> = {
  usual: 'Her zamanki',
  piece: '1 adet',
  glass: '1 su bardağı',
  half: 'Yarısı',
  halfPackage: 'Yarım paket',
  package: 'Paketi bitir',
  all: 'Hepsi',
};

const PAST_TENSE_VERBS: Record<ConsumptionOutcome, string> = {
  eaten: 'tüketildi',
  used: 'kullanıldı',
  discarded: 'atıldı',
};

export const consumeStrings = {
  outcomes,
  presets,
  amount: 'Miktar',
  remaining: (amount: string) => `Kalan: ${amount}`,
  presetAmounts: 'Hazır miktarlar',
  otherAmount: 'Diğer',
  outcome: 'Ne oldu?',
  changeOutcome: (outcome: ConsumptionOutcome) => `${outcomes[outcome].label}: değiştir`,
  package: 'Hangi paketten?',
  automaticPackage: 'Tarihi en yakın olan',
  submit: (outcome: ConsumptionOutcome) => (outcome === 'discarded' ? 'Çöpe at' : 'Tüket'),
  submitAmount: (amount: string, outcome: ConsumptionOutcome) =>
    `${amount} ${outcome === 'discarded' ? 'çöpe at' : 'tüket'}`,
  saved: (name: string, amount: string, outcome: ConsumptionOutcome, isUsedUp: boolean) =>
    `${name}: ${amount} ${PAST_TENSE_VERBS[outcome]}${isUsedUp ? '. Bitti; alışveriş listesinde.' : ''}`,
  pastUseBy: {
    title: 'Son kullanma tarihi geçmiş',
    message: (name: string, date: string) =>
      `${name} paketinin son kullanma tarihi: ${date}. Tüketilmesi sağlığa zararlı olabilir.`,
    useUnexpired: 'Tarihi geçmemiş paketten tüket',
    discard: 'Paketi çöpe at',
    proceed: 'Yine de tüket',
  },
};
