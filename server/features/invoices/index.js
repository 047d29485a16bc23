export { jobs } from './mail.js';
export { messages } from './messages.js';
export { routes } from './routes.js';
