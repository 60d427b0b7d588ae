import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { backupStrings } from '../../i18n/backup';
import { commonStrings } from '../../i18n/common';
import { startupStrings } from '../../i18n/startup';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { showToast } from '../../ui/toast/show-toast';
import { RestoreFlow } from '../backup';
import { replaceDatabase, type StartupFailure } from './open-database';

export function RecoveryScreen({ failure, onRetry }: { failure: StartupFailure; onRetry: () => void }) {
  const services = useServices();
  const { askConfirmation } = useDialogs();

  async function startWithEmptyDatabase() {
    if (!(await askConfirmation(startupStrings.startEmptyConfirmation))) return;
    await services.database.archive().then(onRetry, () => showToast(commonStrings.saveFailed));
  }

  return (
    <RestoreFlow getConnection={() => replaceDatabase(services)} onRestored={onRetry}>
      {(startRestore) => (
        <Screen>
          <ScreenBody>
            <EmptyState
              icon={DatabaseZap}
              title={startupStrings.recoveryTitle}
              message={startupStrings.failures[failure]}
            >
              <Button label={commonStrings.retry} onPress={onRetry} />
              {failure !== 'keyUnavailable' && (
                <>
                  <Button variant="secondary" label={backupStrings.restore.title} onPress={startRestore} />
                  <Button variant="text" label={startupStrings.startEmpty} onPress={startWithEmptyDatabase} />
                </>
              )}
            </EmptyState>
          </ScreenBody>
        </Screen>
      )}
    </RestoreFlow>
  );
}
