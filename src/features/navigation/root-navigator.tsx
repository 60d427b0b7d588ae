import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { activeHomeQuery } from '../../storage/queries/homes';
import { useAppTheme } from '../../ui/primitives';
import { useStorageQuery } from '../data-access';
import { usePremiumRefresh } from '../premium';
import { renderScreenLayout } from './render-screen-layout';

/** Shows onboarding until the first home exists, and the app afterwards. */
export function RootNavigator() {
  usePremiumRefresh();
  const hasHome = useStorageQuery(activeHomeQuery) !== null;
  const { background, card } = useAppTheme().colors;
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card } }}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} screenLayout={renderScreenLayout}>
        <Stack.Protected guard={hasHome}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasHome}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
