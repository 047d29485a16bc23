// A model server of the tests' own, which speaks the chat API over HTTP.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export const NO_PLAN = { topics: [], searches: [] };

export const proposing = (type, title, said) => ({
  answer: 'It is ready for you to confirm.',
  sources: [],
  proposal: {
    type,
    title,
    description: '',
    priority: 'medium',
    people: [],
    due: '',
    project: '',
    budget: '',
    ...said,
  },
});

const USUAL = { plan: NO_PLAN, answer: proposing('task', 'Order more solder') };

/**
 * `script({ plan, answer })` sets its two replies, and forgets the `requests` so far. Each is the reply's JSON, its
 * very text, or a function of the request and the HTTP response that gives either.
 */
export async function startModel() {
  let replies = USUAL;
  const model = { requests: [] };

  const server = createServer(async (req, res) => {
    const request = { ...(await json(req)), path: req.url, headers: req.headers };
    model.requests = [...model.requests.slice(-99), request];
    const scripted = replies[request.response_format.json_schema.name];
    const reply = await (typeof scripted === 'function' ? scripted(request, res) : scripted);
    if (res.headersSent) return;
    const message = { role: 'assistant', content: typeof reply === 'string' ? reply : JSON.stringify(reply) };
    res.setHeader('content-type', 'application/json');
    res.end(
      JSON.stringify({ object: 'chat.completion', choices: [{ index: 0, message, finish_reason: 'stop' }] }),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(model, {
    settings: { ASSISTANT_URL: `http://127.0.0.1:${server.address().port}/v1`, ASSISTANT_MODEL: 'small' },
    script(given) {
      replies = { ...USUAL, ...given };
      model.requests = [];
    },
    /** All that it has been sent. */
    heard: () => model.requests.flatMap(({ messages }) => messages.map(({ content }) => content)).join('\n'),
    stop() {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  });
}
