import { Directory, File, Paths } from 'expo-file-system';

// In the cache, which no backup takes off the phone.
const folder = () => new Directory(Paths.cache, 'kept');
const fileOf = (id) => new File(folder(), id);

async function add(address, { id }) {
  folder().create({ idempotent: true });
  // Android leaves what it got of a failed download, so a file takes its name only once it is whole.
  (await File.downloadFileAsync(address, fileOf('arriving'), { idempotent: true })).rename(id);
}

export const kept = {
  add,
  ids: () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  read: (id) => (fileOf(id).exists ? fileOf(id) : undefined),
  remove: (id) => fileOf(id).delete(),
  clear: () => folder().exists && folder().delete(),
};
