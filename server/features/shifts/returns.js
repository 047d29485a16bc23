import { addDays, dateIn, WEEKDAYS } from '@cadran/common/time.js';
import { onReactivation } from '../members/service.js';
import { todayFor } from '../workspace/service.js';
import { cutShifts } from './schedule.js';

// Left in their shifts, the days that a member spent deactivated would turn into absences.
onReactivation(async (viewer, { id, deactivatedAt }, transaction) => {
  const [validFrom, validTo] = [
    dateIn(deactivatedAt, viewer.workspace.timeZone),
    addDays(todayFor(viewer), -1),
  ];
  if (validTo < validFrom) return;
  for (const oneDay of [false, true])
    await cutShifts(viewer, id, { validFrom, validTo, weekdays: WEEKDAYS, oneDay }, transaction);
});
