export const publish = ({ api }, title, body = 'To be written.', category = 'Policies') =>
  api.post('/articles', { title, body, category });

export const ask = ({ api }, prompt = 'Create a task to order more solder', about) =>
  api.post('/assistant', { prompt, ...about });

export const confirm = ({ api }, { id }, changes) => api.post(`/assistant/${id}/confirm`, changes);

export const titlesOf = ({ items }) => items.map(({ title }) => title);

export const EVERY_MARK = `# Before you go

Take the **train**, _never_ a ~~taxi~~. See [the timetable](https://example.com/times) or write to [Ada](mailto:ada@example.com).
![The station](https://example.com/station.png) <img src="https://example.com/spy.png">

- Book early
  1. Ask Ada
  2. Pay by card

> Keep receipts.

| Cost | Limit |
|---|--:|
| Hotel | \`110\` |
| | |

---

\`\`\`
CODE-7
\`\`\``;

/** Gives the administrator an article and a proposal, and the values that the addresses of their screens take. */
export const giveKnowledge = async ({ admin }) => ({
  'articles/:id': (await publish(admin, 'Travel policy', EVERY_MARK)).id,
  'assistant/:id': (await ask(admin)).id,
});
