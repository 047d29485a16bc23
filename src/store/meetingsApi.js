import { addEndpoints } from './api.js';
import { saveReply } from './exports.js';

const meetingUrl = (id) => `/meetings/${id}`;

export const meetingsApi = addEndpoints(['meetings'], ({ read, list, write }) => ({
  meetings: list('/meetings'),
  meeting: read(meetingUrl),
  addMeeting: write('post', '/meetings'),
  changeMeeting: write('patch', meetingUrl),
  cancelMeeting: write('post', (id) => `${meetingUrl(id)}/cancel`),
  answerMeeting: write('put', (id) => `${meetingUrl(id)}/response`),
}));

export const saveCalendarFile = (id, name) =>
  saveReply({ url: `${meetingUrl(id)}/calendar` }, { name, mime: 'text/calendar' });
