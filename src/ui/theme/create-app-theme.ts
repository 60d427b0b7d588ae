import { createColors } from './create-colors';
import type { FONT_ASSETS } from './fonts';
import type { ColorScheme, ThemeName } from './palettes';
import { type ColorBlindnessMode, SIGNAL_COLORS } from './signal-colors';

export type ThemeOptions = {
  themeName: ThemeName;
  colorScheme: ColorScheme;
  colorBlindnessMode: ColorBlindnessMode;
  isLargeTouch: boolean;
};

function createTextVariant(
  fontFamily: keyof typeof FONT_ASSETS,
  fontSize: number,
  lineHeight: number,
  color = 'text',
) {
  return { fontFamily, fontSize, lineHeight, color };
}

export function createAppTheme(options: ThemeOptions) {
  const touchTarget = options.isLargeTouch ? 56 : 48;
  return {
    options,
    colors: createColors(options.themeName, options.colorScheme, options.colorBlindnessMode),
    chartColors: SIGNAL_COLORS[options.colorBlindnessMode].chartSeries,
    sizes: { touchTarget, mainButtonHeight: touchTarget + 8 },
    spacing: { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 },
    borderRadii: { none: 0, badge: 8, field: 14, card: 18, sheet: 24, full: 999 },
    textVariants: {
      defaults: createTextVariant('Inter_400Regular', 16, 22),
      title: { ...createTextVariant('Inter_700Bold', 28, 34), letterSpacing: -0.5 },
      heading: { ...createTextVariant('Inter_700Bold', 22, 28), letterSpacing: -0.3 },
      strong: createTextVariant('Inter_600SemiBold', 16, 22),
      label: createTextVariant('Inter_600SemiBold', 14, 20, 'muted'),
      caption: createTextVariant('Inter_400Regular', 14, 20, 'muted'),
      badge: createTextVariant('Inter_600SemiBold', 12, 16, 'muted'),
    },
  };
}

export type Theme = ReturnType<typeof createAppTheme>;

export type ThemeColor = keyof Theme['colors'];
