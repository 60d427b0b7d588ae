import { createContext, use } from 'react';
import type { Connection } from '../../storage/connection';

export const ConnectionContext = createContext<Connection | null>(null);

export function useConnection(): Connection {
  const connection = use(ConnectionContext);
  if (!connection) throw new Error('useConnection requires a ConnectionContext provider');
  return connection;
}
