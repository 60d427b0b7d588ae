import { buildProfile } from '../../../tests/support/food-log-builders';
import { createProfileInput, profileSchema } from './profile-schema';

test('a stored profile parses back unchanged', () => {
  const profile = buildProfile({ weightKg: 72.5 });

  expect(profileSchema.parse(createProfileInput(profile))).toEqual(profile);
});

test.each([
  [{ heightCm: '1.8' }, 'Boyunuzu santimetre olarak yazın. Örnek: 180'],
  [{ heightCm: '99' }, '100 ile 250 arasında bir değer yazın.'],
  [{ weightKg: '' }, 'Kilonuzu kilogram olarak yazın. Örnek: 72,5'],
  [{ weightKg: '301' }, '30 ile 300 arasında bir değer yazın.'],
  [{ age: '12' }, '13 ile 100 arasında bir değer yazın.'],
  [{ age: '30,5' }, 'Yaşınızı tam sayı olarak yazın. Örnek: 30'],
  [{ sex: null }, 'Hesaplama için birini seçin.'],
])('%j is refused with "%s"', (values, message) => {
  const result = profileSchema.safeParse({ ...createProfileInput(buildProfile()), ...values });

  expect(result.error?.issues).toMatchObject([{ message }]);
});
