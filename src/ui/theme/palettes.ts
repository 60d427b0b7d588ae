export const THEME_NAMES = ['basil', 'aegean', 'pomegranate', 'lavender', 'saffron'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];

export type ColorScheme = 'light' | 'dark';

type Palette = Record<'background' | 'card' | 'text' | 'muted' | 'primary' | 'softPrimary', string>;

export const PALETTES: Record<ThemeName, Record<ColorScheme, Palette>> = {
  basil: {
    light: {
      background: '#F6F5F0',
      card: '#FFFFFF',
      text: '#1A211C',
      muted: '#5C665F',
      primary: '#1F6B45',
      softPrimary: '#DFEEE4',
    },
    dark: {
      background: '#101512',
      card: '#1B221D',
      text: '#EDF2EE',
      muted: '#A3AFA7',
      primary: '#7BD3A0',
      softPrimary: '#21392B',
    },
  },
  aegean: {
    light: {
      background: '#F1F5F8',
      card: '#FFFFFF',
      text: '#16202A',
      muted: '#55626E',
      primary: '#135E96',
      softPrimary: '#DCEBF7',
    },
    dark: {
      background: '#0E141A',
      card: '#18212A',
      text: '#EBF1F6',
      muted: '#A0AEBA',
      primary: '#82C3F2',
      softPrimary: '#1C3549',
    },
  },
  pomegranate: {
    light: {
      background: '#FAF4F2',
      card: '#FFFFFF',
      text: '#27191B',
      muted: '#6C5B5D',
      primary: '#9C2547',
      softPrimary: '#F8E2E8',
    },
    dark: {
      background: '#181011',
      card: '#251A1C',
      text: '#F6EDEE',
      muted: '#BBA6A9',
      primary: '#F59DB4',
      softPrimary: '#46222C',
    },
  },
  lavender: {
    light: {
      background: '#F5F3F9',
      card: '#FFFFFF',
      text: '#1F1B2A',
      muted: '#615C70',
      primary: '#5F42A8',
      softPrimary: '#EAE3F8',
    },
    dark: {
      background: '#131119',
      card: '#1F1C29',
      text: '#F0EDF7',
      muted: '#ADA7BD',
      primary: '#C0ACF6',
      softPrimary: '#332A4E',
    },
  },
  saffron: {
    light: {
      background: '#FAF5EA',
      card: '#FFFFFF',
      text: '#251E13',
      muted: '#685E4D',
      primary: '#874E00',
      softPrimary: '#F8E8C8',
    },
    dark: {
      background: '#16120B',
      card: '#231D14',
      text: '#F5F0E6',
      muted: '#B7AC98',
      primary: '#F2BE62',
      softPrimary: '#3F3013',
    },
  },
};
