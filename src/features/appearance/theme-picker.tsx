import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { appearanceStrings } from '../../i18n/appearance';
import { joinSpokenParts } from '../../i18n/join-text';
import { premiumStrings } from '../../i18n/premium';
import { Icon } from '../../ui/icon';
import { Box, Text } from '../../ui/primitives';
import type { ThemeName } from '../../ui/theme/palettes';
import { ThemeOverride } from '../../ui/theme/theme-override';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { openPaywall } from '../premium';
import { useThemeName } from './use-theme-name';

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

type ThemeOptionProps = { name: string; isSelected: boolean; isLocked: boolean; onPress: () => void };

function ThemeOption({ name, isSelected, isLocked, onPress }: ThemeOptionProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="radio"
      label={joinSpokenParts([name, isLocked && premiumStrings.title])}
      aria-checked={isSelected}
      onPress={onPress}
      width={isLargeText ? '100%' : '48.5%'}
      gap="s"
      padding="m"
      borderRadius="card"
      borderWidth={2}
      borderColor={isSelected ? 'primary' : 'softPrimary'}
      backgroundColor="softPrimary"
    >
      <ThemePreview />
      <Box
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        columnGap="xs"
      >
        <Text variant="label" color="primary" flexShrink={1}>
          {name}
        </Text>
        {isSelected && <Icon icon={Check} color="primary" size={18} />}
        {isLocked && (
          <Box flexDirection="row" alignItems="center" gap="xs">
            <Icon icon={Lock} color="muted" size={12} />
            <Text variant="badge">{premiumStrings.title}</Text>
          </Box>
        )}
      </Box>
    </Touchable>
  );
}

/** Shows each of `themeNames` in its own colours. A locked theme opens the Paywall. */
export function ThemePicker({ themeNames }: { themeNames: readonly ThemeName[] }) {
  const { themeName: selectedName, isThemeLocked, selectTheme } = useThemeName();
  return (
    <Box
      role="radiogroup"
      aria-label={appearanceStrings.theme}
      flexDirection="row"
      flexWrap="wrap"
      justifyContent="space-between"
      rowGap="s"
    >
      {themeNames.map((themeName) => (
        <ThemeOverride key={themeName} themeName={themeName}>
          <ThemeOption
            name={appearanceStrings.themeNames[themeName]}
            isSelected={themeName === selectedName}
            isLocked={isThemeLocked(themeName)}
            onPress={isThemeLocked(themeName) ? openPaywall : () => selectTheme(themeName)}
          />
        </ThemeOverride>
      ))}
    </Box>
  );
}
