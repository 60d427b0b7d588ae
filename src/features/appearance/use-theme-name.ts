import type { ThemeName } from '../../ui/theme/palettes';
import { usePreference } from '../data-access';
import { useIsPremium } from '../premium';
import { FREE_THEME_NAMES, freeThemeNamePreference, themeNamePreference } from './display-preferences';

/** Without Premium, `themeName` is the latest free theme. The Premium choice stays stored and returns with Premium. */
export function useThemeName() {
  const isPremium = useIsPremium();
  const [preferredName, setPreferredName] = usePreference(themeNamePreference);
  const [freeName, setFreeName] = usePreference(freeThemeNamePreference);

  const isThemeLocked = (name: ThemeName) => !isPremium && !FREE_THEME_NAMES.includes(name);

  function selectTheme(name: ThemeName): void {
    setPreferredName(name);
    if (FREE_THEME_NAMES.includes(name)) setFreeName(name);
  }

  return { themeName: isThemeLocked(preferredName) ? freeName : preferredName, isThemeLocked, selectTheme };
}
