import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { PermissionStatus } from '../../services/permission';
import { useServices } from '../../services/services-context';
import { queryKeys } from './query-keys';

/**
 * `status` is `null` until the first read, and is read again on foreground, because the user may come back
 * from the system settings. A service that fails reads as `denied`, so that the screen offers its alternative.
 */
export function usePermission(serviceName: 'camera' | 'notificationScheduler' | 'speechRecognizer') {
  const service = useServices()[serviceName];
  const queryClient = useQueryClient();
  const stateName = `${serviceName}Permission`;
  const { data, isError } = useQuery({
    queryKey: queryKeys.serviceState(stateName),
    queryFn: () => service.getPermission(),
    staleTime: 0,
  });

  const requestPermission = useCallback(async (): Promise<PermissionStatus> => {
    const status = await service.requestPermission().catch(() => 'denied' as const);
    queryClient.setQueryData(queryKeys.serviceState(stateName), status);
    return status;
  }, [queryClient, service, stateName]);

  const status: PermissionStatus | null = isError ? 'denied' : (data ?? null);
  return { status, requestPermission };
}
