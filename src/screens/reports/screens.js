export { ReportRecordsScreen } from './ReportRecordsScreen.js';
export { ReportsScreen } from './ReportsScreen.js';
