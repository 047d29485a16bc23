import './holdings.js';
import { projectRoutes } from './projectRoutes.js';
import { taskRoutes } from './taskRoutes.js';
import { timeRoutes } from './timeRoutes.js';

export { jobs } from './jobs.js';
export { messages } from './messages.js';

export const routes = [...taskRoutes, ...timeRoutes, ...projectRoutes];
