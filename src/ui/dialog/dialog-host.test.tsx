import { act, renderHook } from '@testing-library/react-native';
import { UiProviders } from '../../../tests/support/ui-providers';
import { useDialogs } from './dialog-context';
import { DialogHost } from './dialog-host';

const CONFIRMATION = { title: 'Silinsin mi?', message: 'Geri alınamaz.', confirmLabel: 'Sil' };

test('a confirmation that another dialog replaces resolves to false', async () => {
  const onAnswer = jest.fn();
  const { result } = renderHook(useDialogs, {
    wrapper: ({ children }) => (
      <UiProviders>
        <DialogHost>{children}</DialogHost>
      </UiProviders>
    ),
  });

  await act(async () => void result.current.askConfirmation(CONFIRMATION).then(onAnswer));
  await act(async () => void result.current.askConfirmation(CONFIRMATION));

  expect(onAnswer).toHaveBeenCalledWith(false);
});
