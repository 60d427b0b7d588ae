import Check from 'lucide-react-native/icons/check';
import { appearanceStrings } from '../../i18n/appearance';
import { Icon } from '../../ui/icon';
import { Box, Text } from '../../ui/primitives';
import type { ThemeName } from '../../ui/theme/palettes';
import { ThemeOverride } from '../../ui/theme/theme-override';
import { Touchable } from '../../ui/touchable';
import { usePreference } from '../data-access';
import { themeNamePreference } from './display-preferences';

function ThemePreview() {
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="s"
      padding="s"
      borderRadius="badge"
      backgroundColor="card"
    >
      <Box width={24} height={24} borderRadius="full" backgroundColor="primary" />
      <Box flex={1} gap="xs">
        <Box height={6} borderRadius="full" backgroundColor="text" width="80%" />
        <Box height={6} borderRadius="full" backgroundColor="outline" width="50%" />
      </Box>
    </Box>
  );
}

/** Shows each of `themeNames` in its own colours. */
export function ThemePicker({ themeNames }: { themeNames: readonly ThemeName[] }) {
  const [selectedName, setSelectedName] = usePreference(themeNamePreference);
  return (
    <Box role="radiogroup" aria-label={appearanceStrings.theme} flexDirection="row" flexWrap="wrap" gap="s">
      {themeNames.map((themeName) => (
        <ThemeOverride key={themeName} themeName={themeName}>
          <Touchable
            role="radio"
            label={appearanceStrings.themeNames[themeName]}
            aria-checked={themeName === selectedName}
            onPress={() => setSelectedName(themeName)}
            flexBasis="40%"
            flexGrow={1}
            gap="s"
            padding="m"
            borderRadius="card"
            borderWidth={2}
            borderColor={themeName === selectedName ? 'primary' : 'softPrimary'}
            backgroundColor="softPrimary"
          >
            <ThemePreview />
            <Box flexDirection="row" alignItems="center" justifyContent="space-between">
              <Text variant="label" color="primary" flexShrink={1}>
                {appearanceStrings.themeNames[themeName]}
              </Text>
              {themeName === selectedName && <Icon icon={Check} color="primary" size={18} />}
            </Box>
          </Touchable>
        </ThemeOverride>
      ))}
    </Box>
  );
}
