import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { company, launch, sees, signIn, tap } from './support/phone.js';

jest.mock('expo/fetch', () => ({ fetch: globalThis.outside.fetch }));
jest.mock('expo-document-picker');

test("a picked file is previewed and imported, and the picker's copy is deleted", async () => {
  await signIn(await company.hire({ role: 'admin' }));
  const file = new File(Paths.cache, '7b1e.csv');
  file.write(`Nom;Numéro de série\nÉtabli;${Math.random()}\n`);
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: file.uri, name: 'Stock.csv', mimeType: 'text/comma-separated-values' }],
  });
  launch('import/assets');
  await tap('Choose a file');
  await sees('Établi');
  expect(file.exists).toBe(false);
  await tap('Import 1 row');
  await sees('1 asset added');
});
