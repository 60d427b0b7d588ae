import type { ThemeColor } from './create-app-theme';

/** The text and background colours of badges and banners. */
export const TONE_COLORS = {
  neutral: { color: 'muted', backgroundColor: 'subtle' },
  primary: { color: 'primary', backgroundColor: 'softPrimary' },
  warning: { color: 'warning', backgroundColor: 'softWarning' },
  danger: { color: 'danger', backgroundColor: 'softDanger' },
} satisfies Record<string, { color: ThemeColor; backgroundColor: ThemeColor }>;

export type Tone = keyof typeof TONE_COLORS;
