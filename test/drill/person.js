import { setTimeout as sleep } from 'node:timers/promises';
import { approvalsApi } from '../../src/store/approvalsApi.js';
import { assistantApi } from '../../src/store/assistantApi.js';
import { commentsApi } from '../../src/store/comments.js';
import { filesApi } from '../../src/store/filesApi.js';
import { homeApi } from '../../src/store/homeApi.js';
import { notificationsApi } from '../../src/store/notificationsApi.js';
import { workApi } from '../../src/store/workApi.js';
import { oneAtATime } from '../../src/utils/oneAtATime.js';
import { openDevice } from '../support/device.js';

const TRY_AGAIN_MS = 700;

const screensOf = (task) => [
  { url: '/home', endpoint: homeApi.home },
  { url: '/tasks', endpoint: workApi.tasks },
  { url: '/requests', endpoint: approvalsApi.requests },
  { url: '/approvals', endpoint: approvalsApi.approvals },
  { url: '/files', endpoint: filesApi.files },
  { url: '/notifications', endpoint: notificationsApi.inbox },
  { url: '/assistant', endpoint: assistantApi.thread },
  { url: `/tasks/${task.id}/comments`, endpoint: commentsApi.tasks.list, arg: { id: task.id } },
];

/** A member with the app open on some `screens`. They never pull to refresh. */
export async function seat(t, site, member) {
  const device = await openDevice(t, site.proxy);
  const screens = screensOf(member.task ?? site.employees[0].task);
  const inTurn = oneAtATime();
  const look = () => screens.forEach(({ endpoint, arg }) => device.dispatch(endpoint.initiate(arg)));
  await device.signIn(member);
  look();

  const person = {
    ...{ ...member, device, screens, hasLeft: false },
    /** Resolves when the screen would say that it is queued. */
    tap: (action) => inTurn(() => device.dispatch(action)),
    restartApp: () => inTurn(() => device.restart().then(look)),
    request: (config) =>
      device.dispatch((dispatch, getState, { account }) => account.current.client.request(config)),

    /** Runs `attempt(isRepeat)` again for as long as it gives an `error` that invites another try. */
    async insist(attempt) {
      for (let tries = 0; !person.hasLeft; tries += 1) {
        await inTurn(() => null);
        const { data, error } = await attempt(tries > 0);
        if (data) return data;
        if (error?.status && error.status !== 503) throw Object.assign(new Error(), error);
        await sleep(TRY_AGAIN_MS);
      }
      throw new Error('The drill is over');
    },
    send: (endpoint, input) => device.dispatch(endpoint.initiate(input)),
    submit: (endpoint, input) => person.insist(() => person.send(endpoint, input)),
  };
  t.after(() => (person.hasLeft = true));
  return person;
}
