import {
  clampRgb,
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  lrgb,
} from 'culori';
import { createAppTheme } from '../../src/ui/theme/create-app-theme';
import { THEME_NAMES } from '../../src/ui/theme/palettes';
import { COLOR_BLINDNESS_MODES, type ColorBlindnessMode } from '../../src/ui/theme/signal-colors';

/** WCAG AA for text of any size. */
export const MIN_TEXT_CONTRAST = 4.5;

/** A `test.each` table of every theme in both colour schemes and all colour-blindness modes. */
export const THEME_CASES = THEME_NAMES.flatMap((themeName) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    COLOR_BLINDNESS_MODES.map((colorBlindnessMode) => ({
      name: `${themeName}, ${colorScheme}, ${colorBlindnessMode}`,
      theme: createAppTheme({ themeName, colorScheme, colorBlindnessMode, isLargeTouch: false }),
    })),
  ),
);

const DEFICIENCY_FILTERS = {
  protanopia: filterDeficiencyProt(1),
  deuteranopia: filterDeficiencyDeuter(1),
  tritanopia: filterDeficiencyTrit(1),
};

function simulateDeficiency(color: string, mode: ColorBlindnessMode) {
  if (mode === 'none') return color;
  // Machado's matrices apply to linear RGB, but culori multiplies the channels of its `rgb` mode.
  const filteredColor = DEFICIENCY_FILTERS[mode]({ ...lrgb(color), mode: 'rgb' });
  return clampRgb({ ...filteredColor, mode: 'lrgb' });
}

/** Returns the smallest CIEDE2000 difference between two of `colors`, as seen with the deficiency `mode`. */
export function getMinimumDistance(colors: string[], mode: ColorBlindnessMode): number {
  const simulatedColors = colors.map((color) => simulateDeficiency(color, mode));
  const distances = simulatedColors.flatMap((color, index) =>
    simulatedColors.slice(index + 1).map((otherColor) => differenceCiede2000()(color, otherColor)),
  );
  return Math.min(...distances);
}
