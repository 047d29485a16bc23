import './holdings.js';

export { calls } from './calls.js';
export { messages } from './messages.js';
export { routes } from './routes.js';
