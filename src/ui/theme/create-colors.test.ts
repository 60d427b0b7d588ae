import { wcagContrast } from 'culori';
import { getMinimumDistance, MIN_TEXT_CONTRAST, THEME_CASES } from '../../../tests/support/colors';
import type { ThemeColor } from './create-app-theme';

const MIN_CONTROL_CONTRAST = 3;
// CIEDE2000 differences. About 2 is the smallest that the eye notices.
const MIN_SERIES_DISTANCE = 15;
const MIN_BADGE_DISTANCE = 10;
const MIN_SURFACE_DISTANCE = 20;

const SURFACES: ThemeColor[] = ['background', 'card', 'subtle', 'softPrimary'];

/** The backgrounds on which a screen or the toast may put each text colour. */
const BACKGROUNDS_BY_TEXT_COLOR: [ThemeColor, ThemeColor[]][] = [
  ['text', [...SURFACES, 'softWarning', 'softDanger']],
  ['muted', SURFACES],
  ['primary', SURFACES],
  ['danger', SURFACES],
  ['warning', SURFACES],
  ['inverseText', ['inverseBackground']],
  ['inversePrimary', ['inverseBackground']],
];

describe.each(THEME_CASES)('$name', ({ theme: { colors, chartColors, options } }) => {
  const mode = options.colorBlindnessMode;
  const scoreColors = [colors.scoreA, colors.scoreB, colors.scoreC, colors.scoreD, colors.scoreE];

  test('each text colour reaches WCAG AA on its backgrounds', () => {
    const pairs = BACKGROUNDS_BY_TEXT_COLOR.flatMap(([text, backgrounds]) =>
      backgrounds.map((background) => ({
        text,
        background,
        contrast: wcagContrast(colors[text], colors[background]),
      })),
    );

    expect(pairs.filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('the outline of a control reaches WCAG AA', () => {
    expect(wcagContrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    expect(wcagContrast(colors.outline, colors.background)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });

  test('the five score colours are distinct', () => {
    expect(getMinimumDistance(scoreColors, mode)).toBeGreaterThanOrEqual(MIN_SERIES_DISTANCE);
  });

  test('the chart series are distinct', () => {
    expect(getMinimumDistance(chartColors, mode)).toBeGreaterThanOrEqual(MIN_SERIES_DISTANCE);
  });

  test('danger, warning and neutral badges are distinct', () => {
    expect(getMinimumDistance([colors.danger, colors.warning, colors.muted], mode)).toBeGreaterThanOrEqual(
      MIN_BADGE_DISTANCE,
    );
  });

  test('scores and chart series are distinct from the card', () => {
    const distances = [...scoreColors, ...chartColors].map((color) =>
      getMinimumDistance([color, colors.card], mode),
    );

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(MIN_SURFACE_DISTANCE);
  });
});
