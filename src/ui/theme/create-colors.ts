import { mix, toHex } from 'color2k';
import { type ColorScheme, PALETTES, type ThemeName } from './palettes';
import { type ColorBlindnessMode, SIGNAL_COLORS } from './signal-colors';

function mixColors(base: string, tint: string, tintShare: number): string {
  return toHex(mix(base, tint, tintShare));
}

export function createColors(
  themeName: ThemeName,
  colorScheme: ColorScheme,
  colorBlindnessMode: ColorBlindnessMode,
) {
  const palette = PALETTES[themeName][colorScheme];
  const inversePalette = PALETTES[themeName][colorScheme === 'dark' ? 'light' : 'dark'];
  const signals = SIGNAL_COLORS[colorBlindnessMode];
  const [scoreA, scoreB, scoreC, scoreD, scoreE] = signals.scores;

  return {
    ...palette,
    onPrimary: colorScheme === 'dark' ? palette.background : palette.card,
    /** The fill of neutral badges, tracks and controls that sit on a card. */
    subtle: mixColors(palette.background, palette.text, colorScheme === 'dark' ? 0.13 : 0.045),
    divider: mixColors(palette.card, palette.text, 0.09),
    /** The border of inputs. */
    outline: mixColors(palette.card, palette.muted, 0.75),
    danger: signals.danger[colorScheme],
    softDanger: mixColors(palette.card, signals.dangerTint, 0.17),
    warning: signals.warning[colorScheme],
    softWarning: mixColors(palette.card, signals.warningTint, 0.2),
    inverseBackground: palette.text,
    inverseText: palette.background,
    inversePrimary: inversePalette.primary,
    scrim: 'rgba(0, 0, 0, 0.6)',
    transparent: 'transparent',
    scoreA,
    scoreB,
    scoreC,
    scoreD,
    scoreE,
  };
}
