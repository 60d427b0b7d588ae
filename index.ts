import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createNativeServices } from './src/adapters/create-native-services';
import { AppRoot } from './src/app-root';

const services = createNativeServices();

registerRootComponent(() => createElement(AppRoot, { services }));
