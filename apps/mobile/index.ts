import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createNativeServices } from './src/native/create-native-services';
import { App } from './src/shell/app';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
