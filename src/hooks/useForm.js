import { check, translateFields } from '@cadran/common/i18n/fieldErrors.js';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm as useHookForm } from 'react-hook-form';
import * as z from 'zod';
import { ALREADY_DELETED } from '../services/http.js';
import { describeError } from '../utils/errors.js';
import { useDraft } from './useDraft.js';
import { useT } from './useT.js';

// A browser's security policy forbids `eval`, which zod would otherwise try for speed.
z.config({ jitless: true });

/** The fields of `values` that differ from `original`. */
export const changesIn = (values, original) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(original[field]),
    ),
  );

const differs = (values, original) => Object.keys(changesIn(values, original)).length > 0;

/**
 * A form that is checked with the server's own `schema`.
 *
 * - `toInput(values)` makes the request's body, and `fieldOf(values)` maps its fields to the form's.
 * - `submit(input, { id, original, values, draft })` saves. The `id` is for a new record.
 * - With a `draft` key, what was typed is kept on the device until it is saved or discarded.
 * - When `editing` a record, the fields that weren't touched follow `defaults` as the record changes.
 *   Otherwise all fields stay as they are from the first touch, so that "today" doesn't move at midnight.
 */
export function useForm({
  draft: key,
  schema,
  defaults,
  editing,
  toInput = (values) => values,
  fieldOf = () => ({}),
  submit,
}) {
  const t = useT();
  const draft = useDraft(key);
  const asText = JSON.stringify(defaults);
  const original = useMemo(() => JSON.parse(asText), [asText]);
  const [restored, setRestored] = useState(Boolean(draft.restored));
  const [failure, setFailure] = useState(null);

  const placed = (fields, values) =>
    Object.entries(fields).map(([field, message]) => [fieldOf(values)[field] ?? field, { message }]);

  const form = useHookForm({
    defaultValues: { ...original, ...draft.restored },
    resolver(values) {
      const { data, fields } = check(schema, toInput(values));
      return {
        values: data ?? {},
        errors: Object.fromEntries(placed(translateFields(fields ?? {}, t), values)),
      };
    },
  });
  const { control, subscribe, getValues, setValue, trigger, formState } = form;

  useEffect(() => {
    function callback({ values }) {
      if (!differs(values, original)) draft.drop();
      else if (editing) draft.keep(changesIn(values, original), original);
      else draft.keep(values);
    }
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe, draft, original, editing]);

  const followed = useRef(original);
  useEffect(() => {
    const touched = Object.keys(changesIn(getValues(), followed.current));
    for (const [field, value] of Object.entries(changesIn(original, followed.current))) {
      if (editing ? !touched.includes(field) : touched.length === 0) setValue(field, value);
    }
    followed.current = original;
  }, [original, editing, getValues, setValue]);

  async function save(input) {
    setFailure(null);
    try {
      await submit(input, { id: draft.idFor(input), original, values: getValues(), draft });
      draft.end();
    } catch (error) {
      if (error.code === ALREADY_DELETED) {
        draft.forgetSent();
        draft.keepUnanswered(undefined);
      }
      const beside = placed(error.fields ?? {}, getValues()).filter(([field]) => field in original);
      for (const [field, problem] of beside) form.setError(field, problem, { shouldFocus: true });
      if (beside.length === 0) setFailure(describeError(error, t));
    }
  }

  function discard() {
    form.reset(original);
    draft.end();
    setRestored(false);
  }

  return {
    ...{ control, getValues, setValue, trigger, failure, restored, discard },
    /** The record's value, if it has changed since this field was first touched. */
    overtaken: (field) => (draft.hasMoved(field, original[field]) ? original[field] : undefined),
    busy: formState.isSubmitting,
    hasErrors: Object.keys(formState.errors).length > 0,
    save: form.handleSubmit(save),
    isChanged: () => differs(getValues(), original),
  };
}
