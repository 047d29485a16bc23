import { registerRootComponent } from 'expo';
import { App } from './App.js';
import { withPlatform } from './src/platform/index.js';

registerRootComponent(withPlatform(App));
