/**
 * A model has `complete({ name, messages, schema, maxTokens, signal })`, which gives the text of its reply: JSON in
 * that `schema`, if it behaves. With no address there is none.
 */
export function createModel({ assistant: { url, model, key } }) {
  if (!url) return null;
  let connecting;

  async function connect() {
    const { OpenAI } = await import('openai');
    return new OpenAI({
      baseURL: url,
      // The client insists on a key, and would take each of these from the environment.
      ...{ apiKey: key ?? 'none', organization: null, project: null, logLevel: 'off' },
      maxRetries: 0,
      fetchOptions: { redirect: 'error' },
    });
  }

  async function complete({ name, messages, schema, maxTokens, signal }) {
    const client = await (connecting ??= connect());
    // Nothing but what llama.cpp, Ollama and vLLM all take.
    const request = {
      ...{ model, messages, temperature: 0.2, max_tokens: maxTokens },
      response_format: { type: 'json_schema', json_schema: { name, schema, strict: true } },
    };
    return (await client.chat.completions.create(request, { signal })).choices[0].message.content;
  }

  return { complete };
}
