import { z } from 'zod';

/** Google's public test account. The native ads SDK crashes at launch without an app id. */
const SAMPLE_AD_PUBLISHER = 'ca-app-pub-3940256099942544';
const SAMPLE_VALUE_PATTERN = new RegExp(`^${SAMPLE_AD_PUBLISHER}|(^|[.@])example\\.`);

const adAppIdSchema = z.string().regex(/^ca-app-pub-\d{16}~\d{10}$/);
const adUnitIdSchema = z.string().regex(/^ca-app-pub-\d{16}\/\d{10}$/);

const storeVariablesSchema = z.object({
  APPLICATION_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i)
    .default('com.example.akillikiler'),
  SUBSCRIPTION_ID: z
    .string()
    .regex(/^[a-z\d][a-z\d._]*$/)
    .default('example.premium'),
  ADMOB_ANDROID_APP_ID: adAppIdSchema.default(`${SAMPLE_AD_PUBLISHER}~3347511713`),
  ADMOB_IOS_APP_ID: adAppIdSchema.default(`${SAMPLE_AD_PUBLISHER}~1458002511`),
  ADMOB_ANDROID_BANNER_ID: adUnitIdSchema.default(`${SAMPLE_AD_PUBLISHER}/6300978111`),
  ADMOB_IOS_BANNER_ID: adUnitIdSchema.default(`${SAMPLE_AD_PUBLISHER}/2934735716`),
  CONTACT_EMAIL: z.email().optional(),
});

const publisherSettingsSchema = storeVariablesSchema
  .extend({
    STORE_BUILD: z.stringbool().default(false),
    OPEN_FOOD_FACTS_USER_ID: z.string().optional(),
    OPEN_FOOD_FACTS_PASSWORD: z.string().optional(),
  })
  .refine(
    (settings) => Boolean(settings.OPEN_FOOD_FACTS_USER_ID) === Boolean(settings.OPEN_FOOD_FACTS_PASSWORD),
    {
      error: 'OPEN_FOOD_FACTS_USER_ID and OPEN_FOOD_FACTS_PASSWORD must be set together',
    },
  )
  .superRefine((settings, context) => {
    if (!settings.STORE_BUILD) return;
    for (const name of storeVariablesSchema.keyof().options) {
      const value = settings[name];
      if (value === undefined || SAMPLE_VALUE_PATTERN.test(value)) {
        context.addIssue(`${name} is missing or a sample value, which a store build does not allow`);
      }
    }
  });

export type PublisherSettings = z.infer<typeof publisherSettingsSchema>;

/** Runs at build time, in app.config.ts. An empty variable counts as unset. */
export function parsePublisherSettings(environment: Record<string, string | undefined>): PublisherSettings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data, error } = publisherSettingsSchema.safeParse(variables);
  if (error) throw new Error(`Invalid publisher settings (see .env.example):\n${z.prettifyError(error)}`);
  return data;
}
