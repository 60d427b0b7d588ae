import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use, useReducer } from 'react';
import { Platform } from 'react-native';
import { AppRoot } from '../src/app-root';
import type { DevServices } from './dev-services';
import { DevPanel } from './panel/dev-panel';

// Each branch imports modules that fail on the other platform.
const devServicesPromise: Promise<DevServices> =
  Platform.OS === 'web'
    ? import('./browser/create-browser-services').then((module) => module.createBrowserServices())
    : import('./phone/create-phone-services').then((module) => module.createPhoneServices());

function DevApp() {
  const { services, fakes } = use(devServicesPromise);
  const [launchCount, restartApp] = useReducer((count: number) => count + 1, 0);
  return (
    <>
      <AppRoot key={launchCount} services={services} />
      <DevPanel services={services} fakes={fakes} onRestartApp={restartApp} />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
