import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { AdSlot } from '../ads';
import { ScreenErrorBoundary } from './screen-error-boundary';
import { ScreenFocusProvider } from './screen-focus-provider';
import { TabBar } from './tab-bar';

const ROUTE_NAMES_WITH_AD = ['index', 'shopping-list', 'expenses'];

function TabsFooter(props: BottomTabBarProps) {
  const selectedRoute = props.state.routes[props.state.index];
  return (
    <>
      {selectedRoute && ROUTE_NAMES_WITH_AD.includes(selectedRoute.name) && <AdSlot />}
      <TabBar {...props} />
    </>
  );
}

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ScreenFocusProvider>
          <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
        </ScreenFocusProvider>
      )}
      tabBar={(props) => <TabsFooter {...props} />}
    />
  );
}
