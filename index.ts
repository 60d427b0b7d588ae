import { registerRootComponent } from 'expo';
import { SplashScreen } from 'expo-router';
import { createElement } from 'react';
import { createNativeServices } from './src/adapters/create-native-services';
import { AppRoot } from './src/app-root';

/** After this time the splash screen would cover the progress of a migration, or a startup error. */
const SPLASH_TIMEOUT_MS = 3000;

// By default the splash screen hides at the first frame, which is blank. The app hides it once the database is open.
void SplashScreen.preventAutoHideAsync();
setTimeout(SplashScreen.hide, SPLASH_TIMEOUT_MS);

const services = createNativeServices();

registerRootComponent(() => createElement(AppRoot, { services }));
