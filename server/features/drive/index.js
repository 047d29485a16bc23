import './holdings.js';
import { emptyOldBins } from './bin.js';

export { messages } from './messages.js';
export { routes } from './routes.js';

export const jobs = [{ name: 'emptyOldBins', schedule: '40 2 * * *', run: emptyOldBins }];
