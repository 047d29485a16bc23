import { check, translateFields } from '@cadran/common/i18n/fieldErrors.js';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm as useHookForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import * as z from 'zod';
import { draftDropped, draftKept } from '../store/drafts.js';
import { describeError } from '../utils/errors.js';
import { useT } from './useT.js';

// A browser's security policy forbids `eval`, which zod would otherwise try for speed.
z.config({ jitless: true });

const isSecret = (field) => /password/i.test(field);

/** The fields of `values` that differ from `original`. */
export const changesIn = (values, original) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(original[field]),
    ),
  );

/**
 * A form that is checked with the server's own `schema`.
 *
 * - `toInput(values)` makes the request's body, and `fieldOf` maps its fields to the form's where they differ.
 * - `submit(input, { id, original })` saves. The `id` is for a new record, and stays the same across tries.
 * - With a `draft` key, what was typed is kept on the device, passwords aside, until it is saved or discarded.
 */
export function useForm({
  draft: key,
  schema,
  defaults,
  toInput = (values) => values,
  fieldOf = {},
  submit,
}) {
  const t = useT();
  const store = useStore();
  const asText = JSON.stringify(defaults);
  const original = useMemo(() => JSON.parse(asText), [asText]);
  const [{ id, kept }] = useState(() => {
    const draft = store.getState().drafts[key];
    return { id: draft?.id ?? randomUUID(), kept: draft?.values };
  });
  const [failure, setFailure] = useState(null);

  const placed = (fields) =>
    Object.entries(fields).map(([field, message]) => [fieldOf[field] ?? field, { message }]);

  const form = useHookForm({
    defaultValues: { ...original, ...kept },
    resolver(values) {
      const { data, fields } = check(schema, toInput(values));
      return { values: data ?? {}, errors: Object.fromEntries(placed(translateFields(fields ?? {}, t))) };
    },
  });
  const { subscribe, getValues, setValue } = form;

  useEffect(() => {
    if (!key) return undefined;
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const typed = Object.entries(changesIn(values, original)).filter(([field]) => !isSecret(field));
        const draft = { id, values: structuredClone(Object.fromEntries(typed)) };
        store.dispatch(typed.length > 0 ? draftKept({ key, draft }) : draftDropped(key));
      },
    });
  }, [subscribe, store, key, id, original]);

  // A form may open on a saved copy of its record. The fields that weren't touched follow the fresh one.
  const followed = useRef(original);
  useEffect(() => {
    const touched = changesIn(getValues(), followed.current);
    for (const [field, value] of Object.entries(changesIn(original, followed.current))) {
      if (!(field in touched)) setValue(field, value);
    }
    followed.current = original;
  }, [original, getValues, setValue]);

  const discard = () => key && store.dispatch(draftDropped(key));

  async function save(input) {
    setFailure(null);
    try {
      await submit(input, { id, original });
      discard();
    } catch (error) {
      const beside = placed(error.fields ?? {}).filter(([field]) => field in original);
      for (const [field, problem] of beside) form.setError(field, problem, { shouldFocus: true });
      if (beside.length === 0) setFailure(describeError(error, t));
    }
  }

  return {
    control: form.control,
    getValues,
    setValue,
    trigger: form.trigger,
    failure,
    busy: form.formState.isSubmitting,
    save: form.handleSubmit(save),
    discard,
    isChanged: () => Object.keys(changesIn(form.getValues(), original)).length > 0,
  };
}
