// The number is the format's version. Changing what is stored takes a new one, and a migration from this one.
const ROOT = 'cadran/1';

/** A named part of the device's storage, holding JSON. `storage` has AsyncStorage's interface. */
function openShelf(storage, name) {
  const path = (key) => `${ROOT}/${name}/${key}`;
  const keysUnder = async (folder) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(path(folder)));

  return {
    read: async (key) => JSON.parse(await storage.getItem(path(key))),
    write: (key, value) => storage.setItem(path(key), JSON.stringify(value)),
    remove: (key) => storage.removeItem(path(key)),

    async readAll(folder) {
      const values = await Promise.all((await keysUnder(folder)).map((key) => storage.getItem(key)));
      return values.filter(Boolean).map((value) => JSON.parse(value));
    },

    clear: async () => Promise.all((await keysUnder('')).map((key) => storage.removeItem(key))),
  };
}

export const deviceShelf = (storage) => openShelf(storage, 'device');

const CACHE = 'cache';

/** One member's shelf. When the device is full, their cache gives way to what can't be fetched again. */
export function accountShelf(storage, server, memberId) {
  const shelf = openShelf(storage, `accounts/${encodeURIComponent(server)}/${memberId}`);
  const dropCache = () => shelf.remove(CACHE);
  return {
    ...shelf,
    dropCache,
    readCache: () => shelf.read(CACHE).catch(() => null),
    writeCache: (value) => shelf.write(CACHE, value).catch(dropCache),
    write: (key, value) =>
      shelf.write(key, value).catch(() => dropCache().then(() => shelf.write(key, value))),
  };
}
