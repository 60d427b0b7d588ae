import { ThemeProvider } from '@shopify/restyle';
import { type PropsWithChildren, useMemo } from 'react';
import { useAppTheme } from '../primitives';
import { createAppTheme, type ThemeOptions } from './create-app-theme';

type ThemeOverrideProps = PropsWithChildren<Partial<Pick<ThemeOptions, 'themeName' | 'colorScheme'>>>;

/** Renders `children` in another theme or colour scheme, for previews and camera screens. */
export function ThemeOverride({ themeName, colorScheme, children }: ThemeOverrideProps) {
  const { options } = useAppTheme();
  const theme = useMemo(
    () =>
      createAppTheme({
        ...options,
        themeName: themeName ?? options.themeName,
        colorScheme: colorScheme ?? options.colorScheme,
      }),
    [options, themeName, colorScheme],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
