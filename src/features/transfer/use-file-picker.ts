import { useEffect, useRef } from 'react';
import { transferStrings } from '../../i18n/transfer';
import type { PickedFile } from '../../services/file-storage';
import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialog/dialog-context';

/** Returns a function that shows the system picker. A file stays readable until the next one or the unmount. */
export function useFilePicker(): () => Promise<PickedFile | null> {
  const { fileStorage } = useServices();
  const { showMessage } = useDialogs();
  const pickedFile = useRef<PickedFile | null>(null);
  const isPickerOpen = useRef(false);

  useEffect(() => () => pickedFile.current?.close(), []);

  return async () => {
    if (isPickerOpen.current) return null;
    isPickerOpen.current = true;
    const file = await fileStorage.pickFile().catch((error: unknown) => {
      console.error('pickFile failed', error);
      showMessage(transferStrings.failures.unknown);
      return null;
    });
    isPickerOpen.current = false;
    if (file) {
      pickedFile.current?.close();
      pickedFile.current = file;
    }
    return file;
  };
}
