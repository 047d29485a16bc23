import './holdings.js';
import { makeDueDrafts } from './recurrences.js';

export { messages } from './messages.js';
export { routes } from './routes.js';

export const jobs = [makeDueDrafts];
