import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@cadran/common/time.js';
import { createRandom } from '../../dev/random.js';
import { countWaiting } from '../../src/store/outbox.js';
import { times } from '../support/assertions.js';
import { copiesOf, damageTo, findingsOf } from './checks.js';
import { FAULTS } from './faults.js';
import * as forms from './forms.js';
import { openLedger } from './ledger.js';
import { seat } from './person.js';
import { openSite } from './site.js';
import * as taps from './taps.js';

// People pause at this, or a slow machine would build up more than it can then work off.
const MOST_WAITING = 20;

// A habit is the seconds between two acts, and the acts, which come in turn. A person's habits run side by side.
const HABITS = {
  employee: [
    [1, taps.chat, taps.comment, taps.chat],
    [2, taps.punch],
    [6, taps.completeTask],
    [3, taps.storeFile, taps.claimExpense, taps.chatWithFile],
    [3, forms.askForLeave, forms.askForCorrection, forms.consultAssistant],
  ],
  manager: [[2, taps.chat, taps.assignTask]],
  admin: [
    [3, forms.inviteMember],
    [4, forms.mailInvoice],
  ],
};

/** Goes through the acts at least once, however slow the machine. */
async function keepUp(person, [seconds, ...acts], drill, goesOn) {
  for (let n = 0; !person.hasLeft && (n < acts.length || goesOn()); n += 1) {
    const act = acts[n % acts.length];
    await act(person, drill).catch((error) =>
      drill.refusals.push(`${person.name} could not ${act.name}: ${error.message} ${JSON.stringify(error)}`),
    );
    if (goesOn()) await sleep((0.5 + drill.random.fraction()) * seconds * SECOND);
    while (goesOn() && !person.hasLeft && countWaiting(person.device.state()) > MOST_WAITING)
      await sleep(SECOND);
  }
}

/** Waits, with no help to anyone, until no check finds anything. */
async function recover(drill, working, patience) {
  const deadline = performance.now() + patience;
  let isWorking = true;
  working.then(() => (isWorking = false));
  for (;;) {
    const waiting = isWorking ? ['Someone still waits for an answer'] : [];
    const findings = [...(await findingsOf(drill)), ...waiting];
    const fatal = [...damageTo(drill), ...(performance.now() > deadline ? findings : [])];
    if (fatal.length > 0) throw new Error([`${fatal.length} findings:`, ...fatal.slice(0, 20)].join('\n'));
    if (findings.length === 0) return;
    await sleep(SECOND / 2);
  }
}

function totalsOf({ ledger, site }) {
  const sum = (lists) => Object.values(lists).reduce((total, list) => total + (list.size ?? list.length), 0);
  return {
    requests: site.proxy.served.length,
    restarts: site.fleet.outputs.length - site.fleet.units.length,
    records: sum(ledger.records),
    effects: sum(ledger.effects),
    files: ledger.files.length,
    mails: ledger.mails.length,
    mailedTwice: ledger.mails.filter((mail) => copiesOf(mail, site.mailbox) > 1).length,
  };
}

/**
 * In each round people work while every kind of fault strikes `repeats` times, and then all must come right within
 * `patience`. The `seed` sets the faults' order, targets and lengths. Rejects with its findings, or gives its totals.
 */
export async function runDrill({ seed, rounds, repeats, patience, say = () => null, ...size }) {
  const endings = [];
  const t = { after: (end) => endings.unshift(end) };
  let ending;
  const end = () =>
    (ending ??= endings.reduce((before, next) => before.then(() => next()), Promise.resolve()));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => end().then(() => process.exit(1)));
  try {
    const site = await openSite(t, size);
    const members = [site.admin, site.manager, ...site.employees];
    const people = await Promise.all(members.map((member) => seat(t, site, member)));
    const drill = { site, people, ledger: openLedger(site), refusals: [] };
    const { between, fraction, oneOf } = createRandom(seed);
    // Each habit has draws of its own, so that its pace shifts no fault.
    const withChance = () => ({ ...drill, random: createRandom(between(0, 2 ** 30)) });
    const recoveries = [];
    let faults = 0;
    keepUp(people[1], [0.3, forms.approveShown], withChance(), () => true);

    for (let round = 1; round <= rounds; round += 1) {
      let isStormy = true;
      const working = people.flatMap((person) =>
        HABITS[person.role].map((habit) => keepUp(person, habit, withChance(), () => isStormy)),
      );
      const due = times(repeats, () => Object.keys(FAULTS)).flat();
      while (due.length > 0) {
        const [name] = due.splice(between(0, due.length - 1), 1);
        await sleep(fraction() * 2 * size.pause);
        const drawn = { unit: oneOf(site.fleet.units), person: oneOf(people), lasting: between(300, 1300) };
        say(`Fault ${(faults += 1)}: ${name}`);
        await FAULTS[name](drill, drawn);
      }
      isStormy = false;
      const calmSince = performance.now();
      await recover(drill, Promise.all(working), patience);
      recoveries.push(Math.round((performance.now() - calmSince) / SECOND));
      say(`Round ${round} of ${rounds}: all is right, ${recoveries.at(-1)} s after its last fault`);
    }
    return { faults, ...totalsOf(drill), recoveries };
  } finally {
    await end();
  }
}
