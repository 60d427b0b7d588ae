import { useEffect } from 'react';
import { useServices } from '../../services/services-context';

/** Keeps the screen on while the component is mounted. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();
  useEffect(() => wakeLock.acquireLock(), [wakeLock]);
}
