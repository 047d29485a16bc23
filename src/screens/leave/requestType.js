import { STATUSES } from '../../constants/statuses.js';
import { Cancellation } from './Cancellation.js';
import { LeaveDetails } from './LeaveDetails.js';

export const leave = {
  module: 'leave',
  screen: 'NewLeave',
  askLabel: 'leave.ask',
  describe: ({ type }, t) => ({ title: t(STATUSES.leave[type].label) }),
  Body: LeaveDetails,
  Actions: Cancellation,
};
