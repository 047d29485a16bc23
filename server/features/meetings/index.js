import './holdings.js';

export { messages } from './messages.js';
export { routes } from './routes.js';
