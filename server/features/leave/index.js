import './holdings.js';
import './settings.js';

export { messages } from './messages.js';
export { routes } from './routes.js';
