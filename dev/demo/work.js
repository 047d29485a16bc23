import { randomUUID } from 'node:crypto';
import { addDays, datesBetween, MINUTE } from '@cadran/common/time.js';
import { addComment } from '../../server/features/comments/service.js';
import { remindOfDueDates } from '../../server/features/work/dueDates.js';
import { createTask } from '../../server/features/work/newTasks.js';
import { createProject, updateProject } from '../../server/features/work/projects.js';
import { updateTask } from '../../server/features/work/taskChanges.js';
import { commentTarget } from '../../server/features/work/taskRoutes.js';
import { addTimeEntry } from '../../server/features/work/timeEntries.js';
import { startTimer } from '../../server/features/work/timer.js';
import { HISTORY_DAYS } from './company.js';
import { PROJECTS } from './projects.js';
import { OWN_TASKS, TASKS } from './tasks.js';
import { addWorkingDays } from './timeline.js';

export function work({ at, on, now, today, viewers }) {
  const back = (days, time, act) => on(addWorkingDays(today, -days), time, act);

  function task([title, who, due = null, more = {}], { giver, given, ...within }) {
    const { begun, done, timed, time = [], comments = [], subtasks = [], ...fields } = more;
    const id = randomUUID();
    const input = { id, title, dueDate: due === null ? null : addDays(today, due), ...fields, ...within };

    back(given, '09:30', () => createTask(viewers[giver], { ...input, assigneeId: viewers[who].id }));
    for (const subtask of subtasks) task(subtask, { giver, given, parentId: id });
    if (begun) back(begun, '09:45', () => updateTask(viewers[who], id, { status: 'in_progress' }));
    for (const [days, minutes, worker = who] of time)
      back(days, '13:30', () => addTimeEntry(viewers[worker], id, { minutes }));
    comments.forEach(([days, author, body], index) =>
      back(days, `${14 + index}:12`, () => addComment(viewers[author], commentTarget, id, { body })),
    );
    if (done) back(done, '16:40', () => updateTask(viewers[who], id, { status: 'done' }));
    if (timed) at(now - 25 * MINUTE, () => startTimer(viewers[who], id, {}));
  }

  for (const [key, { lead, members, started, finished, ...fields }] of Object.entries(PROJECTS)) {
    const id = randomUUID();
    const memberIds = () => [lead, ...members].map((who) => viewers[who].id);
    back(started, '09:15', () => createProject(viewers[lead], { id, ...fields, memberIds: memberIds() }));
    for (const each of TASKS[key]) task(each, { giver: lead, given: started, projectId: id });
    if (finished) back(finished, '17:00', () => updateProject(viewers[lead], id, { status: 'done' }));
  }
  for (const each of OWN_TASKS) task(each, { giver: each[1], given: 5 });

  for (const date of datesBetween(addDays(today, -HISTORY_DAYS), today)) on(date, '08:00', remindOfDueDates);
}
