export { MissedScreen } from './MissedScreen.js';
export { TeamTodayScreen } from './TeamTodayScreen.js';
export { TeamWeekScreen } from './TeamWeekScreen.js';
