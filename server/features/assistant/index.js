export { messages } from './messages.js';
export { routes } from './routes.js';
export { jobs } from './thread.js';
