import { clear, createStore, del, get, keys, set } from 'idb-keyval';

const database = createStore('cadran-kept', 'files');

async function add(address, { id, name, mime }) {
  const response = await fetch(address, { cache: 'no-store' });
  if (response.ok) await set(id, new File([await response.blob()], name, { type: mime }), database);
}

export const kept = {
  add,
  ids: () => keys(database),
  read: (id) => get(id, database),
  remove: (id) => del(id, database),
  clear: () => clear(database),
};
