import { createBox, createText, useTheme } from '@shopify/restyle';
import type { Theme } from './theme/create-app-theme';

export const Box = createBox<Theme>();

export const Text = createText<Theme>();

export function useAppTheme(): Theme {
  return useTheme<Theme>();
}
