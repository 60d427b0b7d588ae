import { matchMutation, useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { queryKeys } from './query-keys';

const MAX_ENTRY_COUNT = 20;

export type UndoEntry = { message: string; executedAt: Date; undoCommand: () => void };

function createUndoHistory() {
  let entries: UndoEntry[] = [];
  const listeners = new Set<() => void>();

  function setEntries(nextEntries: UndoEntry[]): void {
    entries = nextEntries;
    listeners.forEach((listener) => listener());
  }

  return {
    /** The latest entry is first. */
    getEntries: () => entries,
    addEntry: (entry: UndoEntry) => setEntries([entry, ...entries].slice(0, MAX_ENTRY_COUNT)),
    removeEntry: (entry: UndoEntry) => setEntries(entries.filter((candidate) => candidate !== entry)),
    clearEntries: () => setEntries([]),
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

type UndoHistory = ReturnType<typeof createUndoHistory>;

const UndoHistoryContext = createContext<UndoHistory | null>(null);

/**
 * Keeps the latest undoable commands in memory. An import replaces the rows that they refer to, so every
 * long command clears them. Mount it inside `DatabaseGate`, so that an erasure discards them too.
 */
export function UndoHistoryProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const [history] = useState(createUndoHistory);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type === 'added' && matchMutation({ mutationKey: queryKeys.longCommand }, event.mutation))
          history.clearEntries();
      }),
    [history, queryClient],
  );

  return <UndoHistoryContext value={history}>{children}</UndoHistoryContext>;
}

export function useUndoHistory(): UndoHistory {
  const history = use(UndoHistoryContext);
  if (!history) throw new Error('useUndoHistory requires an UndoHistoryProvider');
  return history;
}
