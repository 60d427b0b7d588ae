import { appearanceStrings } from '../../i18n/appearance';
import { ChoiceChips } from '../../ui/choice-chips';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { Section } from '../../ui/section';
import { StackHeader } from '../../ui/stack-header';
import { THEME_NAMES } from '../../ui/theme/palettes';
import { usePreference } from '../data-access';
import { COLOR_SCHEME_OPTIONS, colorSchemePreference } from './display-preferences';
import { ThemePicker } from './theme-picker';

export function AppearanceScreen() {
  const [colorScheme, setColorScheme] = usePreference(colorSchemePreference);
  return (
    <Screen>
      <StackHeader title={appearanceStrings.title} />
      <ScreenBody>
        <Section title={appearanceStrings.colorScheme}>
          <ChoiceChips
            label={appearanceStrings.colorScheme}
            options={COLOR_SCHEME_OPTIONS}
            getOptionLabel={(option) => appearanceStrings.colorSchemes[option]}
            value={colorScheme}
            onChange={setColorScheme}
          />
        </Section>
        <Section title={appearanceStrings.theme}>
          <ThemePicker themeNames={THEME_NAMES} />
        </Section>
      </ScreenBody>
    </Screen>
  );
}
