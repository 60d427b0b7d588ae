import { lightFormat } from 'date-fns/lightFormat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useSyncExternalStore } from 'react';
import { getLocalDate } from '../../domain/calendar/local-date';
import { formatLongDate } from '../../i18n/format-date';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { undoHistoryStrings } from '../../i18n/undo-history';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/primitives';
import { SheetScreen } from '../../ui/sheet-screen';
import { useDoubleTapFilter } from '../consume';
import { type UndoEntry, useToday, useUndoHistory } from '../data-access';

function EntryRow({ entry: { message, executedAt } }: { entry: UndoEntry }) {
  const today = useToday();
  const date = getLocalDate(executedAt);
  const details = [date !== today && formatLongDate(date, today), lightFormat(executedAt, 'HH:mm')];
  return <ListRow title={message} subtitle={joinDetails(details)} />;
}

/** Only the latest command can be undone, because a later command can depend on the rows of an earlier one. */
export function UndoHistoryScreen() {
  const { subscribe, getEntries } = useUndoHistory();
  const entries = useSyncExternalStore(subscribe, getEntries);
  const acceptTap = useDoubleTapFilter();
  const { title, empty, note, undoLatest } = undoHistoryStrings;
  const [latestEntry] = entries;

  if (!latestEntry) {
    return (
      <SheetScreen title={title}>
        <EmptyState icon={Undo2} {...empty} />
      </SheetScreen>
    );
  }
  return (
    <SheetScreen
      title={title}
      footer={
        <Button
          icon={Undo2}
          label={undoLatest}
          screenReaderLabel={joinSpokenParts([undoLatest, latestEntry.message])}
          onPress={() => {
            if (acceptTap()) latestEntry.undoCommand();
          }}
        />
      }
    >
      <RowCard>
        {entries.map((entry, index) => (
          <EntryRow key={index} entry={entry} />
        ))}
      </RowCard>
      <Text variant="caption">{note}</Text>
    </SheetScreen>
  );
}
