import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { deleteContribution, retryContribution } from '../../commands/contribution-queue';
import { contributionStrings } from '../../i18n/contributions';
import { useServices } from '../../services/services-context';
import {
  type PendingContribution,
  pendingContributionsQuery,
} from '../../storage/queries/pending-contributions';
import { EmptyState } from '../../ui/empty-state';
import { GroupedList } from '../../ui/grouped-list';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Box } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { StackHeader } from '../../ui/stack-header';
import { useExecuteCommand, useIsOnline, useStorageQuery } from '../data-access';

function hasFailed({ nextAttemptAtMs }: PendingContribution): boolean {
  return nextAttemptAtMs === null;
}

function formatStatus(entry: PendingContribution, isOnline: boolean): string {
  if (hasFailed(entry)) return contributionStrings.failures[entry.lastFailure ?? 'unavailable'];
  if (!isOnline) return contributionStrings.waitingForNetwork;
  if (entry.failedAttemptCount > 0) return contributionStrings.waitingForRetry(entry.failedAttemptCount);
  return contributionStrings.waiting;
}

function ContributionRow({ entry }: { entry: PendingContribution }) {
  const executeCommand = useExecuteCommand();
  const isOnline = useIsOnline();
  const name = entry.contribution.name ?? entry.id;
  return (
    <ListRow
      title={name}
      subtitle={formatStatus(entry, isOnline)}
      accessory={
        <Box flexDirection="row">
          {hasFailed(entry) && (
            <IconButton
              variant="secondary"
              icon={RotateCw}
              label={contributionStrings.retry(name)}
              onPress={() => executeCommand(retryContribution, entry.id)}
            />
          )}
          <IconButton
            variant="plain"
            icon={Trash}
            label={contributionStrings.delete(name)}
            onPress={() => executeCommand(deleteContribution, entry.id, () => contributionStrings.deleted)}
          />
        </Box>
      }
    />
  );
}

export function ContributionsScreen() {
  const { isContributionAvailable } = useServices().productDatabase;
  const entries = useStorageQuery(pendingContributionsQuery);
  const emptyState = isContributionAvailable
    ? contributionStrings.emptyState
    : contributionStrings.unavailableState;
  return (
    <Screen>
      <StackHeader title={contributionStrings.title} />
      <GroupedList
        groups={[
          { title: contributionStrings.failedGroup, items: entries.filter(hasFailed) },
          { title: contributionStrings.waitingGroup, items: entries.filter((entry) => !hasFailed(entry)) },
        ]}
        getItemKey={({ id }) => id}
        renderItem={(entry) => <ContributionRow entry={entry} />}
        emptyState={<EmptyState icon={HeartHandshake} {...emptyState} />}
      />
    </Screen>
  );
}
