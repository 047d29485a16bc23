// The page's two ways out: messages to the app that frames it, and requests under its own address.

export const words = JSON.parse(document.querySelector('#words').textContent);
export const scroller = document.querySelector('#scroller');

export function tell(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

/** A request that failed, through no fault of the file. It has no `status` if the server wasn't reached. */
export class Interruption extends Error {}

const unreachable = () => Promise.reject(new Interruption());

async function request(part, headers) {
  const response = await fetch(`${location.pathname}/${part}`, { headers }).catch(unreachable);
  if (response.ok) return response;
  const { status } = response;
  const message = status === 429 ? (await response.json().catch(unreachable)).error.message : undefined;
  throw Object.assign(new Interruption(message), { status });
}

export const fetchContent = async (sheet = '') =>
  (await request(`content?sheet=${sheet}`)).json().catch(unreachable);

export const fetchBytes = async (headers) =>
  (await request('file', headers)).arrayBuffer().catch(unreachable);

export const assetAt = (path) => new URL(`../${path}`, import.meta.url).href;

export const loadScript = (path) => import(assetAt(path)).catch(unreachable);

export function element(tag, properties, ...children) {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

export function showNotes(notes) {
  document.querySelector('header').replaceChildren(...notes.map((note) => element('p', {}, note)));
}

export function refuse(message) {
  showNotes([message]);
  tell({ type: 'refused', message });
}

export function fail(error) {
  if (error instanceof Interruption) tell({ type: 'interrupted', message: error.message });
  else refuse(error.name === 'PasswordException' ? words.locked : words.damaged);
}
