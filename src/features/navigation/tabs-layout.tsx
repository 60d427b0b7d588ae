import { Tabs } from 'expo-router/js-tabs';
import { ScreenErrorBoundary } from './screen-error-boundary';
import { TabBar } from './tab-bar';

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
