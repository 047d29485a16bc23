import { randomUUID } from 'expo-crypto';
import { useSend } from './useData.js';
import { changesIn, useForm } from './useForm.js';

const asItIs = (fields) => fields;

/**
 * A `useForm` that changes the record `id` through `endpoint` or, with no `id`, adds one through `adding`.
 *
 * - A change sends only the fields that were touched, so what a colleague did to the others stands.
 *   `toChanges(changes, values)` may rewrite them.
 * - A new record keeps one id. An attempt that got no answer may have created it, so what has been typed since
 *   follows as a change. `toAmendment(changes, record)` may rewrite that.
 */
export function useRecordForm({
  id,
  endpoint,
  adding,
  toChanges = asItIs,
  toAmendment = asItIs,
  onSaved,
  ...options
}) {
  const send = useSend();
  const { schema, toInput = asItIs } = options;

  const change = (input, { original, values }) =>
    send(endpoint, { ...toChanges(changesIn(input, schema.parse(toInput(original))), values), id });

  async function add(input, { draft }) {
    const earlier = draft.unanswered();
    const { id: newId = randomUUID(), first = input, amended = [] } = earlier ?? {};
    // Any of the attempts may be the one that arrived, so a field that was changed back counts too.
    const fields = [...new Set([...amended, ...Object.keys(changesIn(input, first))])];
    draft.keepUnanswered({ id: newId, first, amended: fields });
    const record = await send(adding, { ...input, id: newId }).catch((error) => {
      if (error.status >= 400 && error.status < 500) draft.keepUnanswered(earlier);
      throw error;
    });
    if (fields.length === 0) return record;
    const changes = Object.fromEntries(fields.map((field) => [field, input[field]]));
    return send(endpoint, { ...toAmendment(changes, record), id: newId });
  }

  const submit = (input, context) => (id ? change : add)(input, context).then(onSaved);
  return useForm({ ...options, editing: Boolean(id), submit });
}
