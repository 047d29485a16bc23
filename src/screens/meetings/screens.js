export { EditMeetingScreen, NewMeetingScreen } from './MeetingForm.js';
export { MeetingScreen } from './MeetingScreen.js';
export { MeetingsScreen } from './MeetingsScreen.js';
