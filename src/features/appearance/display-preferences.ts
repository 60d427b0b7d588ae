import { z } from 'zod';
import { THEME_NAMES, type ThemeName } from '../../ui/theme/palettes';
import { COLOR_BLINDNESS_MODES } from '../../ui/theme/signal-colors';
import { definePreference } from '../data-access';

export const FREE_THEME_NAMES: readonly ThemeName[] = ['basil', 'aegean'];
export const COLOR_SCHEME_OPTIONS = ['system', 'light', 'dark'] as const;

export const themeNamePreference = definePreference('themeName', z.enum(THEME_NAMES), 'basil');
export const freeThemeNamePreference = definePreference('freeThemeName', z.enum(FREE_THEME_NAMES), 'basil');
export const colorSchemePreference = definePreference('colorScheme', z.enum(COLOR_SCHEME_OPTIONS), 'system');
export const colorBlindnessPreference = definePreference(
  'colorBlindnessMode',
  z.enum(COLOR_BLINDNESS_MODES),
  'none',
);
export const largeTouchPreference = definePreference('isLargeTouch', z.boolean(), false);
