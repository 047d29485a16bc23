import { SECOND } from '@cadran/common/time.js';
import * as z from 'zod';
import { ApiError } from '../../core/errors.js';
import { runtime } from '../../core/runtime.js';

// Few enough for French, figures and dates.
const BYTES_A_TOKEN = 2.5;
// What a chat template adds.
const SPARE_TOKENS = 100;

const unavailable = () => new ApiError(503, 'assistant_unavailable');

const replyTokens = () => Math.min(2000, Math.round(runtime.config.assistant.context / 5));

/** How many bytes the model can be given. */
export const roomInContext = () =>
  (runtime.config.assistant.context - replyTokens() - SPARE_TOKENS) * BYTES_A_TOKEN;

export function demandModel() {
  if (!runtime.model) throw unavailable();
}

// Some servers turn a schema into a grammar, and know few of its keywords.
const plainSchema = (schema) =>
  JSON.parse(JSON.stringify(z.toJSONSchema(schema)), (key, value) =>
    key === '$schema' || key === 'default' ? undefined : value,
  );

const storable = (key, value) =>
  typeof value === 'string' ? value.replaceAll('\0', '').toWellFormed() : value;

// These open a turn in most chat templates, and a server that tokenises the whole text would take them at their word.
const TURN_MARK = /<(?=[|｜]|\/?(?:s|think|start_of_turn|end_of_turn)>)|\[(?=\/?(?:INST|SYSTEM_PROMPT)\])/g;
const asText = ({ role, content }) => ({ role, content: content.replace(TURN_MARK, '$& ') });

/** Gives `consult(name, schema, messages)` to `work`. Its calls share one time limit, and end when `cancelled` does. */
export async function consulting(cancelled, work) {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(() => controller.abort('timed out'), runtime.config.assistant.seconds * SECOND);
  cancelled?.addEventListener('abort', () => controller.abort('cancelled'));

  async function consult(name, schema, messages) {
    try {
      cancelled?.throwIfAborted();
      const request = {
        name,
        messages: messages.map(asText),
        schema: plainSchema(schema),
        maxTokens: replyTokens(),
      };
      return schema.parse(JSON.parse(await runtime.model.complete({ ...request, signal }), storable));
    } catch (error) {
      // An error's message may quote the question or the reply, which stay out of the log.
      const reason = signal.reason ?? error.cause?.cause?.code ?? error.constructor.name;
      runtime.log.warn({ reason, modelStatus: error.status }, 'the model gave no usable reply');
      throw unavailable();
    }
  }

  return work(consult).finally(() => clearTimeout(timer));
}
