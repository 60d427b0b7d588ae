import { TRIAL_DAY_COUNT } from '../domain/premium/premium-state';

export const premiumStrings = {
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
};
