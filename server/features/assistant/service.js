import { randomUUID } from 'node:crypto';
import { LIMITS } from '@cadran/common/limits.js';
import { clipped } from '@cadran/common/text.js';
import { demand } from '../../core/access/policy.js';
import { viewerFor } from '../../core/access/viewers.js';
import { findRepeat, insert, newRecord } from '../../core/database/records.js';
import { invalid, unauthenticated } from '../../core/errors.js';
import { count, limitOn } from '../../core/rateLimits.js';
import { runtime } from '../../core/runtime.js';
import { consulting, demandModel, roomInContext } from './consulting.js';
import { fact, LEFT_OUT } from './facts.js';
import { lookUp } from './lookUp.js';
import { Exchange } from './models.js';
import { notesOf, sizeOf } from './notes.js';
import { articlesAbout } from './passages.js';
import { answering, PLAN, planning, REPLY, withNotes } from './prompts.js';
import { proposable, resolveProposal } from './proposals.js';
import { readSubject } from './subjects.js';
import { exchanges, getExchange, recall } from './thread.js';
import { TOPICS, topicsFor } from './topics/index.js';

const QUESTIONS = 30;
const THREADS_SHARE = 0.4;

/** A model can take minutes, in which a member's access may change. */
async function asOfNow({ id: memberId, workspaceId, sessionId }) {
  const viewer = await viewerFor({ memberId, workspaceId, sessionId });
  if (!viewer) throw unauthenticated();
  demand(viewer, 'assistant.edit');
  return viewer;
}

const chat = (system, earlier, content) => [
  { role: 'system', content: system },
  ...earlier,
  { role: 'user', content },
];

function roomBeside(system, prompt) {
  const room = roomInContext() - sizeOf(system, withNotes('', prompt));
  if (room < 0) throw invalid('prompt', 'invalid.promptSize');
  return room;
}

async function plan(viewer, prompt, consult) {
  const system = planning(topicsFor(viewer));
  const { messages } = await recall(viewer, roomBeside(system, prompt) * THREADS_SHARE);
  return consult('plan', PLAN, chat(system, messages.slice(-4), prompt));
}

async function read(viewer, prompt, { topics, searches }) {
  const sections = [];
  for (const name of topics.filter((each) => topicsFor(viewer).includes(each))) {
    const facts = await TOPICS[name].read(viewer);
    sections.push(facts.length > 0 ? facts : [fact(null, `${name} (${TOPICS[name].about}): none.`)]);
  }
  const [words, ...sought] = [prompt, ...searches].map((text) => clipped(text, LIMITS.name));
  return [...sections, ...(await articlesAbout(viewer, sought, words)), ...(await lookUp(viewer, sought))];
}

async function answer(viewer, { prompt, sections, types, remembers }, consult) {
  const system = answering(viewer, types);
  const room = roomBeside(system, prompt);
  const earlier = await recall(viewer, remembers ? room * THREADS_SHARE : 0);
  const notes = notesOf(sections, room - sizeOf(...earlier.messages.map(({ content }) => content)));
  const reply = await consult('answer', REPLY, chat(system, earlier.messages, withNotes(notes.text, prompt)));
  return {
    ...reply,
    facts: notes.facts,
    sources: notes.sources.filter((source, index) => reply.sources.includes(index + 1)),
    grounds: [...notes.facts.flatMap(({ grounds }) => grounds), ...earlier.grounds],
  };
}

async function answerFreely(asker, prompt, consult) {
  const wanted = await plan(asker, prompt, consult);
  const viewer = await asOfNow(asker);
  const types = proposable(viewer);
  const sections = await read(viewer, prompt, wanted);
  const { proposal, ...reply } = await answer(
    viewer,
    { prompt, sections, types, remembers: !wanted.newSubject },
    consult,
  );
  if (!proposal) return reply;
  if (!types.includes(proposal.type))
    return { ...reply, answer: runtime.translators[viewer.locale]('assistant.notAllowed') };
  const proposedAction = await resolveProposal(viewer, proposal);
  const { projectId } = proposedAction.fields;
  return {
    ...reply,
    proposedAction,
    grounds: [...reply.grounds, ...(projectId ? [`project ${projectId}`] : [])],
  };
}

async function answerAbout(viewer, prompt, { source, facts, goesOn }, consult) {
  const reply = await answer(viewer, { prompt, sections: [facts], types: [] }, consult);
  const remarks = reply.facts.filter((each) => each !== LEFT_OUT).length - 1;
  const isPartial = goesOn || reply.facts.includes(LEFT_OUT);
  const caveat =
    isPartial && runtime.translators[viewer.locale]('assistant.onlyLatest', { count: Math.max(0, remarks) });
  return { ...reply, sources: [source], answer: [reply.answer.trim(), caveat].filter(Boolean).join('\n\n') };
}

/** Holds no transaction, so no connection waits for the model. Nothing is kept of a question that is `cancelled`. */
export async function ask(asker, { id = randomUUID(), prompt, ...about }, cancelled) {
  const subject = await readSubject(asker, about);
  if (await findRepeat(Exchange, asker, id)) return getExchange(asker, id);
  demandModel();
  await count(limitOn(['questions', asker.id], QUESTIONS, 'too_many_questions'));
  const reply = await consulting(cancelled, (consult) =>
    subject ? answerAbout(asker, prompt, subject, consult) : answerFreely(asker, prompt, consult),
  );

  const viewer = await asOfNow(asker);
  const { sources, grounds, proposedAction = null } = reply;
  const row = {
    ...{ ...newRecord(viewer, id), prompt, answer: reply.answer.trim(), sources },
    ...{ grounds: [...new Set(grounds)], proposedAction, recordId: proposedAction && randomUUID() },
  };
  await insert(Exchange, row, { ignoreDuplicates: true });
  exchanges.announce(row);
  return getExchange(viewer, id);
}
