import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';
import { createResolver } from './create-resolver';

const schema = z.object({
  name: z.string().trim().min(2, 'too short').regex(/^\D+$/, 'has digits'),
  size: z.object({ text: z.string().min(1, 'required') }),
});

const OPTIONS = { fields: {}, shouldUseNativeValidation: false };

const resolveInput = (input: z.input<typeof schema>) => createResolver(schema)(input, undefined, OPTIONS);

test('valid input resolves to the output of the schema', async () => {
  expect(await resolveInput({ name: ' Süt ', size: { text: '1 L' } })).toEqual({
    values: { name: 'Süt', size: { text: '1 L' } },
    errors: {},
  });
});

test('a field with several issues reports the first', async () => {
  const { errors } = await resolveInput({ name: '1', size: { text: '1 L' } });
  expect(errors.name?.message).toBe('too short');
});

test('the error of a nested field is nested', async () => {
  const { errors } = await resolveInput({ name: 'Süt', size: { text: '' } });
  expect(errors.size?.text?.message).toBe('required');
});

test('invalid input resolves to the same result as with zodResolver', async () => {
  const input = { name: '1', size: { text: '' } };
  expect(await resolveInput(input)).toStrictEqual(await zodResolver(schema)(input, undefined, OPTIONS));
});
