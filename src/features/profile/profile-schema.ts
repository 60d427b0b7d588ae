import { z } from 'zod';
import { ACTIVITY_LEVELS, GOALS, type Profile, PROFILE_RANGES, SEXES } from '../../domain/health/profile';
import { parseDecimalInput } from '../../domain/number/parse-decimal';
import { formatNumberInput } from '../../i18n/format-number-input';
import { profileStrings } from '../../i18n/profile';

/** A smaller height was typed in metres. */
const MAX_HEIGHT_METRES = 3;

const { errors } = profileStrings;

function createMeasurementSchema(
  { minimum, maximum }: { minimum: number; maximum: number },
  formatMessage: string,
  hasExpectedFormat: (value: number) => boolean = () => true,
) {
  return z.string().transform((text, context) => {
    const result = parseDecimalInput(text);
    if (!result.isValid || !hasExpectedFormat(result.value)) {
      context.addIssue(formatMessage);
      return z.NEVER;
    }
    if (result.value < minimum || result.value > maximum)
      context.addIssue(errors.outOfRange(minimum, maximum));
    return result.value;
  });
}

export const profileSchema = z.object({
  heightCm: createMeasurementSchema(
    PROFILE_RANGES.heightCm,
    errors.height,
    (value) => value > MAX_HEIGHT_METRES,
  ),
  weightKg: createMeasurementSchema(PROFILE_RANGES.weightKg, errors.weight),
  age: createMeasurementSchema(PROFILE_RANGES.age, errors.age, Number.isInteger),
  sex: z.enum(SEXES).nullable().pipe(z.enum(SEXES, errors.sex)),
  goal: z.enum(GOALS),
  activity: z.enum(ACTIVITY_LEVELS),
});

export function createProfileInput(profile: Profile | null): z.input<typeof profileSchema> {
  if (!profile)
    return { heightCm: '', weightKg: '', age: '', sex: null, goal: 'maintain', activity: 'moderate' };
  return {
    heightCm: formatNumberInput(profile.heightCm),
    weightKg: formatNumberInput(profile.weightKg),
    age: formatNumberInput(profile.age),
    sex: profile.sex,
    goal: profile.goal,
    activity: profile.activity,
  };
}
