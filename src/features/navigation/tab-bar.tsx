import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Icon } from '../../ui/icon';
import { Box, Text } from '../../ui/primitives';
import { Touchable } from '../../ui/touchable';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <Box
      role="tablist"
      flexDirection="row"
      backgroundColor="card"
      borderTopWidth={1}
      borderColor="divider"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.filter(({ routeName }) => state.routeNames.includes(routeName)).map(
        ({ routeName, label, icon }) => {
          const isSelected = routeName === selectedRouteName;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={label}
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
              <Text variant="badge" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </Touchable>
          );
        },
      )}
    </Box>
  );
}
