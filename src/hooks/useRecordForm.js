import { useSend } from './useData.js';
import { changesIn, useForm } from './useForm.js';

/**
 * A `useForm` that adds a record through `endpoint` or, given its `id`, changes it. A change sends only the
 * fields that were touched, so what a colleague did to the others stands. `toChanges` may rewrite them.
 */
export function useRecordForm({ id, endpoint, toChanges = (changes) => changes, onSaved, ...options }) {
  const send = useSend();
  const { schema, toInput = (values) => values } = options;

  async function submit(input, { id: newId, original, values }) {
    const body = id ? toChanges(changesIn(input, schema.parse(toInput(original))), values) : input;
    onSaved(await send(endpoint, { ...body, id: id ?? newId }));
  }

  return useForm({ ...options, editing: Boolean(id), submit });
}
