import { activeHomeQuery, type Home } from '../../storage/queries/homes';
import { useStorageQuery } from './use-storage-query';

export function useActiveHome(): Home {
  const home = useStorageQuery(activeHomeQuery);
  if (!home) throw new Error('useActiveHome requires a home: it cannot be used before onboarding');
  return home;
}
