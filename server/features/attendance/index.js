import './rescheduling.js';

export { jobs } from './jobs.js';
export { messages } from './messages.js';
export { routes } from './routes.js';
