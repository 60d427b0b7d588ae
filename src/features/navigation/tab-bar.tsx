import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { type AccessibilityProps, Platform } from 'react-native';
import { Icon } from '../../ui/icon';
import { Box, Text } from '../../ui/primitives';
import { useToastClearance } from '../../ui/toast/toast-offset';
import { Touchable } from '../../ui/touchable';
import { TABS } from './tabs';

// On iOS only `tabbar` has a trait, with which VoiceOver speaks each button as a tab and gives its position.
const ROLE_PROPS: AccessibilityProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const selectedRouteName = state.routes[state.index]?.name;
  const measureBar = useToastClearance(-insets.bottom);
  return (
    <Box
      onLayout={measureBar}
      {...ROLE_PROPS}
      flexDirection="row"
      backgroundColor="card"
      borderTopWidth={1}
      borderColor="divider"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            flex={1}
            alignItems="center"
            gap="xxs"
            paddingVertical="s"
          >
            <Box
              paddingHorizontal="l"
              paddingVertical="xs"
              borderRadius="full"
              backgroundColor={isSelected ? 'softPrimary' : 'card'}
            >
              <Icon icon={icon} color={color} />
            </Box>
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}
