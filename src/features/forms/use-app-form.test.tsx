import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { useAppForm } from './use-app-form';

test('a form can be submitted again after saveValues rejects', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const saveValues = jest.fn().mockRejectedValueOnce(new Error('disk full')).mockResolvedValue(true);
  const { result } = renderHook(() =>
    useAppForm({ schema: z.object({ name: z.string() }), defaultValues: { name: 'Süt' }, saveValues }),
  );

  await act(async () => result.current.submitForm());
  await act(async () => result.current.submitForm());

  expect(result.current.isSaved()).toBe(true);
});
