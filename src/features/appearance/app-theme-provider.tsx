import { ThemeProvider } from '@shopify/restyle';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { Box } from '../../ui/primitives';
import { createAppTheme } from '../../ui/theme/create-app-theme';
import { usePreference } from '../data-access';
import { colorBlindnessPreference, colorSchemePreference, largeTouchPreference } from './display-preferences';
import { useThemeName } from './use-theme-name';

export function AppThemeProvider({ children }: PropsWithChildren) {
  const { themeName } = useThemeName();
  const [preferredScheme] = usePreference(colorSchemePreference);
  const [colorBlindnessMode] = usePreference(colorBlindnessPreference);
  const [isLargeTouch] = usePreference(largeTouchPreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preferredScheme === 'system' ? systemScheme : preferredScheme;

  const theme = useMemo(
    () => createAppTheme({ themeName, colorScheme, colorBlindnessMode, isLargeTouch }),
    [themeName, colorScheme, colorBlindnessMode, isLargeTouch],
  );

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Box flex={1} backgroundColor="background">
        {children}
      </Box>
    </ThemeProvider>
  );
}
