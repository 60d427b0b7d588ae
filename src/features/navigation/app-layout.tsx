import { Stack } from 'expo-router';
import { useIsMotionReduced } from '../../ui/use-is-motion-reduced';
import { BackgroundTasks } from './background-tasks';
import { renderScreenLayout } from './render-screen-layout';

/** A screen opened by a link gets the tabs beneath it. */
export const APP_LAYOUT_SETTINGS = { anchor: '(tabs)' };

/** The stack above the tabs. A route file in the `(sheets)` directory opens as a sheet. */
export function AppLayout() {
  const isMotionReduced = useIsMotionReduced();
  return (
    <>
      <BackgroundTasks />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          presentation: route.name.startsWith('(sheets)/') ? 'modal' : undefined,
        })}
        screenLayout={renderScreenLayout}
      />
    </>
  );
}
