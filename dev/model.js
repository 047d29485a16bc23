// Stands in for a language model, so that the assistant can be tried without one. It goes by a few words of the
// question, and quotes its notes.
import { folded } from '@cadran/common/text.js';

const TOPICS = {
  tasks: /\b(due|tasks|taches|echeance|a faire)\b/,
  leave: /\b(leave|holiday|conges?|feries?)\b/,
  attendance: /\b(hours|shift|heures|horaires?)\b/,
  meetings: /\b(meetings?|reunions?)\b/,
  expenses: /\b(expenses|frais)\b/,
  payslips: /\b(pay|payslip|paie|salaire)\b/,
  tickets: /\btickets\b/,
  projects: /\b(projects|projets)\b/,
};
const TYPES = { task: 'task', tache: 'task', ticket: 'ticket', project: 'project', projet: 'project' };

const CREATE =
  /^(?:create|add|raise|crée|créer|ajoute|ouvre)\s+(?:an?|une?)\s+(\p{L}+)\s*(?:to|for|pour|:)?\s+(.+)/isu;
const DUE =
  /,?\s*(?:by|due|for|pour)?\s*\b(today|tomorrow|demain|\w+day|(?:lun|mar|mercre|jeu|vendre)di)\.?$/i;

const SAYS = {
  English: {
    preface: 'I am a scripted stand-in, not a real model.',
    proposed: 'This is ready for you to confirm.',
    found: 'A real one would answer from these notes:',
    nothing: 'Ask about your leave, what is due or the travel policy, or say “Create a task to …”.',
  },
  French: {
    preface: 'Je suis un substitut programmé, pas un vrai modèle.',
    proposed: 'Il ne vous reste qu’à confirmer.',
    found: 'Un vrai modèle répondrait à partir de ces notes :',
    nothing:
      'Interrogez-moi sur vos congés, vos tâches ou les déplacements, ou dites « Crée une tâche : … ».',
  },
};

const plan = (prompt) => ({
  topics: Object.keys(TOPICS).filter((topic) => TOPICS[topic].test(folded(prompt))),
  searches: prompt.match(/(?<= )\p{Lu}\p{L}{2,}/gu) ?? [],
});

function proposalIn(prompt) {
  const [, kind = '', rest] = CREATE.exec(prompt) ?? [];
  if (!Object.hasOwn(TYPES, folded(kind))) return null;
  const title = rest.replace(DUE, '').replace(/^./u, (first) => first.toUpperCase()) || rest;
  return {
    type: TYPES[folded(kind)],
    title,
    due: DUE.exec(rest)?.[1],
    priority: /urgent/i.test(rest) ? 'urgent' : 'medium',
  };
}

function answer(content, system) {
  const says = SAYS[/"answer": in (\w+)/.exec(system)[1]];
  const [notes, prompt] = content.replace('Notes:\n', '').split('\n\nThe member says:\n');
  const proposal = proposalIn(prompt);
  if (proposal) return { answer: `${says.preface} ${says.proposed}`, sources: [], proposal };

  const lines = notes
    .split('\n\n')[0]
    .split('\n')
    .filter((line) => !line.startsWith('('))
    .slice(0, 6);
  return {
    answer: [
      `${says.preface} ${lines.length > 0 ? says.found : says.nothing}`,
      ...lines.map((line) => line.replace(/^(\[\d+\] )?/, '• ')),
    ].join('\n'),
    sources: lines.map((line) => Number(/^\[(\d+)\]/.exec(line)?.[1])).filter(Boolean),
    proposal: null,
  };
}

export const scriptedModel = {
  complete: async ({ name, messages }) =>
    JSON.stringify({ plan, answer }[name](messages.at(-1).content, messages[0].content)),
};
