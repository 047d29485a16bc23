import { isPrivateLine } from '../../services/address.js';
import { focus } from './focus.js';
import { MomentInput } from './MomentInput.js';
import { Pager } from './Pager.js';
import { Scroller } from './Scroller.js';
import { atDesk, uploads } from './uploads.js';
import { viewer } from './viewer.js';

const keyOf = (memberId) => `cadran/1/credential/${memberId}`;

export const platform = {
  server: { address: window.location.origin, changeable: false, accepts: isPrivateLine },
  links: { prefixes: [], path: 'app' },
  atDesk,
  focus,
  Scroller,
  MomentInput,
  Pager,
  uploads,
  viewer,

  // This only names the sign-in. Its secret is an HttpOnly cookie.
  credentials: {
    inCookie: true,
    read: async (memberId) => JSON.parse(localStorage.getItem(keyOf(memberId))),
    write: async (memberId, credential) => localStorage.setItem(keyOf(memberId), JSON.stringify(credential)),
    remove: async (memberId) => localStorage.removeItem(keyOf(memberId)),
  },

  onWake(listener) {
    const watching = new AbortController();
    const { signal } = watching;
    window.addEventListener('online', listener, { signal });
    window.addEventListener('offline', listener, { signal });
    document.addEventListener('visibilitychange', () => document.hidden || listener(), { signal });
    return () => watching.abort();
  },

  onOtherTab(listener) {
    const hear = ({ key, newValue }) => key && listener(key, newValue);
    window.addEventListener('storage', hear);
    return () => window.removeEventListener('storage', hear);
  },

  // A private window may refuse. The app then needs the network to start, and works as usual after that.
  keepForOffline: () =>
    navigator.serviceWorker?.register('/app/offline.js', { scope: '/app' }).catch(() => null),

  // React Navigation writes a reset over the current entry, so this gives it a new one to write over.
  keepInHistory: () => window.history.pushState(null, ''),

  namePage: (title) => void (document.title = title),

  describePage({ language, dark }) {
    document.getElementById('stalled')?.remove();
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  },
};
