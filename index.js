import { App } from './App.js';
import { launch } from './src/platform/index.js';

launch(App);
