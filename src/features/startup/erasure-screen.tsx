import { useMutation, useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { commonStrings } from '../../i18n/common';
import { startupStrings } from '../../i18n/startup';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LoadingState } from '../../ui/loading-state';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { eraseAllData } from './erase-all-data';

/** Erases the user's data when it mounts, and calls `onClose` after reopening the database. */
export function ErasureScreen({ onClose }: { onClose: () => void }) {
  const services = useServices();
  const queryClient = useQueryClient();

  async function reopenApp(): Promise<void> {
    // The inactive queries hold what the closed screens read. The active ones are the preferences and the connection.
    queryClient.removeQueries({ type: 'inactive' });
    await queryClient.invalidateQueries();
    onClose();
  }

  const { mutate: runErasure, isError } = useMutation({
    mutationFn: () => eraseAllData(services),
    onSuccess: reopenApp,
  });
  useEffect(() => runErasure(), [runErasure]);

  if (!isError) return <LoadingState message={startupStrings.erasing} />;
  return (
    <Screen>
      <ScreenBody>
        <EmptyState icon={TriangleAlert} {...startupStrings.erasureFailed}>
          <Button label={commonStrings.retry} onPress={runErasure} />
          <Button variant="text" label={commonStrings.close} onPress={reopenApp} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
