import { router } from 'expo-router';

/** Returns to the previous screen, or to the first tab when a link opened this one. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
