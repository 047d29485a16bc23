// The number is the format's version. Changing what is stored takes a new one, and a migration from this one.
const ROOT = 'cadran/1';

// A damaged value must not keep the app from starting.
function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** A named part of the device's storage, holding JSON. `storage` has AsyncStorage's interface. */
function openShelf(storage, name) {
  const path = (key) => `${ROOT}/${name}/${key}`;
  const keysUnder = async (folder) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(path(folder)));

  return {
    read: async (key) => parsed(await storage.getItem(path(key))),
    write: (key, value) => storage.setItem(path(key), JSON.stringify(value)),
    remove: (key) => storage.removeItem(path(key)),

    async readAll(folder) {
      const values = await Promise.all((await keysUnder(folder)).map((key) => storage.getItem(key)));
      return values.map(parsed).filter(Boolean);
    },

    clear: async () => Promise.all((await keysUnder('')).map((key) => storage.removeItem(key))),
  };
}

export const deviceShelf = (storage) => openShelf(storage, 'device');

export const CHAT_CACHE = 'chat';
export const ARTICLES_CACHE = 'articles';

// In the order in which they give way. Home goes last, because the clock button is on it.
const CACHES = [ARTICLES_CACHE, 'cache/others', CHAT_CACHE, 'cache/home'];

/** One member's shelf. When the device is full, their caches give way to what can't be fetched again. */
export function accountShelf(storage, server, memberId) {
  const shelf = openShelf(storage, `accounts/${encodeURIComponent(server)}/${memberId}`);

  const write = (key, value, [expendable, ...rest] = CACHES) =>
    shelf.write(key, value).catch(async (error) => {
      if (!expendable) throw error;
      await shelf.remove(expendable);
      return expendable === key ? undefined : write(key, value, rest);
    });

  return { ...shelf, write, dropCaches: () => Promise.all(CACHES.map(shelf.remove)) };
}
