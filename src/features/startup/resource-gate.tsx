import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { PropsWithChildren } from 'react';
import { useServices } from '../../services/services-context';
import { FONT_ASSETS } from '../../ui/theme/fonts';
import { queryKeys } from '../data-access';

/** Waits for what the first frame needs: the fonts and the display preferences. */
export function ResourceGate({ children }: PropsWithChildren) {
  const { keyValueStore } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { isPending: isStoreOpening } = useQuery({
    queryKey: queryKeys.serviceState('keyValueStore'),
    queryFn: () => keyValueStore.open().then(() => 'opened'),
  });

  // When the fonts fail to load, text appears in the system font.
  const areFontsLoading = !areFontsLoaded && fontError === null;
  return isStoreOpening || areFontsLoading ? null : children;
}
