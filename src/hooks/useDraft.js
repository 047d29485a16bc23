import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { draftDropped, draftKept } from '../store/drafts.js';

const withoutSecrets = (fields) =>
  JSON.stringify(Object.fromEntries(Object.entries(fields).filter(([field]) => !/password/i.test(field))));

function openDraft(store, key) {
  const found = store.getState().drafts[key];
  let draft = { ...found };
  // The whole input, secrets included, is only ever held here.
  let lastSent = draft.sent;

  function change(changes) {
    draft = { ...draft, ...changes };
    if (key) store.dispatch(draft.values ? draftKept({ key, draft }) : draftDropped(key));
  }

  return {
    restored: found?.values,

    /** With the `record` that is being changed, it also keeps the text that each field started from. */
    keep(values, record = {}) {
      const texts = Object.keys(values).filter((field) => typeof record[field] === 'string');
      const bases = Object.fromEntries(texts.map((field) => [field, draft.bases?.[field] ?? record[field]]));
      change({ values: JSON.parse(withoutSecrets(values)), bases });
    },
    hasMoved: (field, value) => (draft.bases?.[field] ?? value) !== value,

    drop: () => change({ values: undefined, bases: undefined }),
    /** Once it is saved or discarded, what is typed next is another record. */
    end: () => change({ values: undefined, bases: undefined, unanswered: undefined }),

    /** What is known of attempts to create a record whose outcome is unknown. */
    unanswered: () => draft.unanswered,
    keepUnanswered: (unanswered) => change({ unanswered }),

    /** For a field that stays after sending, where the same words again are a new record. */
    forgetSent() {
      lastSent = undefined;
      change({ sent: undefined });
    },

    /** The same input gets the same id, so a repeat makes no second record. Other input is another record. */
    idFor(input) {
      if (JSON.stringify(input) !== lastSent) change({ sent: withoutSecrets(input), id: randomUUID() });
      lastSent = JSON.stringify(input);
      return draft.id;
    },
  };
}

/** What the device keeps of a form under `key`, passwords aside. With no key, nothing is kept. */
export function useDraft(key) {
  const store = useStore();
  return useState(() => openDraft(store, key))[0];
}
