import { meetingUpdate } from '@cadran/common/schemas/meetings.js';
import { HOUR, iso, ms } from '@cadran/common/time.js';
import { transact } from '../../core/database/connection.js';
import { createOnce, insert, pick, update } from '../../core/database/records.js';
import { conflict, forbidden, invalid, validate } from '../../core/errors.js';
import { demandListed, demandReaders } from '../members/people.js';
import { Meeting } from './models.js';
import { settleCalls, tell, tellOfAnswer } from './news.js';
import { inviteesOf, isOver, meetings } from './policy.js';
import { presentInFull } from './reading.js';

const attending = (viewer, inviteeIds) => [...new Set([viewer.id, ...inviteeIds])];
const revised = ({ revision }) => ({ revision: revision + 1, revisedAt: new Date() });

function demandTimes({ start, end }) {
  validate(meetingUpdate, { start, end });
  if (isOver({ end })) throw invalid('start', 'invalid.meetingOver');
}

function demandStanding(meeting) {
  if (meeting.status === 'cancelled') throw conflict('meeting_cancelled');
  if (isOver(meeting)) throw conflict('meeting_over');
}

function demandOrganiser(viewer, meeting) {
  if (meeting.organiserId !== viewer.id) throw forbidden('organiser_only');
}

async function demandInvitable(viewer, ids, transaction) {
  await demandListed(viewer, ids, 'inviteeIds', transaction);
  await demandReaders(viewer, ids, 'meetings', 'inviteeIds', transaction);
}

export async function createMeeting(viewer, { id, inviteeIds = [], ...input }) {
  const meeting = await createOnce(Meeting, viewer, id, async (record, transaction) => {
    const row = {
      ...record,
      ...input,
      end: input.end ?? iso(ms(input.start) + HOUR),
      organiserId: viewer.id,
      memberIds: attending(viewer, inviteeIds),
      revisedAt: record.createdAt,
    };
    demandTimes(row);
    await demandInvitable(viewer, inviteesOf(row), transaction);
    const called = await insert(Meeting, row, { transaction });
    await tell(viewer, called, 'invited', called.memberIds, transaction);
    meetings.announce(called, transaction);
    return called;
  });
  return presentInFull(viewer, meeting);
}

/** Has `change(meeting, transaction)` give the meeting as it then stands, while nobody else can change it. */
async function amend(viewer, id, change) {
  const meeting = await transact(async (transaction) => {
    const before = await meetings.find(viewer, id, { transaction });
    const after = await change(before, transaction);
    if (after !== before) meetings.announce(after, transaction, before);
    return after;
  });
  return presentInFull(viewer, meeting);
}

export const updateMeeting = (viewer, id, { inviteeIds, ...input }) =>
  amend(viewer, id, async (before, transaction) => {
    demandOrganiser(viewer, before);
    demandStanding(before);
    demandTimes({ start: input.start ?? before.start, end: input.end ?? before.end });
    const memberIds = attending(viewer, inviteeIds ?? before.memberIds);
    const staying = memberIds.filter((each) => before.memberIds.includes(each));
    const joining = memberIds.filter((each) => !before.memberIds.includes(each));
    await demandInvitable(viewer, joining, transaction);

    const changes = (fields) => fields.some((field) => (input[field] ?? before[field]) !== before[field]);
    const moved = changes(['start', 'end']);
    const answers = moved ? {} : pick(before.answers, staying);
    const row = { ...input, memberIds, answers, ...(changes(Object.keys(input)) && revised(before)) };
    const after = await update(Meeting, before, row, transaction);

    if (moved) await settleCalls(after, transaction);
    if (moved || changes(['place', 'link']))
      await tell(viewer, after, moved ? 'moved' : 'relocated', staying, transaction);
    await tell(viewer, after, 'invited', joining, transaction);
    return after;
  });

export async function callOff(viewer, before, transaction) {
  const after = await update(Meeting, before, { status: 'cancelled', ...revised(before) }, transaction);
  await settleCalls(after, transaction);
  await tell(viewer, after, 'cancelled', inviteesOf(after), transaction);
  return after;
}

export const cancelMeeting = (viewer, id) =>
  amend(viewer, id, async (before, transaction) => {
    demandOrganiser(viewer, before);
    if (before.status === 'cancelled') return before;
    demandStanding(before);
    return callOff(viewer, before, transaction);
  });

export const answerMeeting = (viewer, id, { answer }) =>
  amend(viewer, id, async (before, transaction) => {
    if (!inviteesOf(before).includes(viewer.id)) throw forbidden('invitee_only');
    if (before.answers[viewer.id] === answer) return before;
    demandStanding(before);
    const answers = { ...before.answers, [viewer.id]: answer };
    const after = await update(Meeting, before, { answers }, transaction);
    await tellOfAnswer(viewer, after, transaction);
    return after;
  });
