import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { DOT_PNG } from '../support/uploads.js';
import { company, launch, sees, signIn, tap, type } from './support/phone.js';

jest.mock('expo/fetch', () => ({ fetch: globalThis.outside.fetch }));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => null) }));

test('a receipt is one photo or PDF, from the library, the files or the camera', async () => {
  const { api } = await signIn(await company.hire());
  launch('expenses/new');
  for (const picker of [launchImageLibraryAsync, getDocumentAsync])
    picker.mockResolvedValue({ assets: null });
  await tap('Photos');
  await tap('PDF');
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'] });
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: ['image/*', 'application/pdf'] });

  const photo = new File(Paths.cache, 'shot.png');
  photo.write(new Uint8Array(DOT_PNG));
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: photo.uri, mimeType: 'image/png' }] });
  await tap('Camera');
  await sees('Remove the receipt');
  await type('Amount', '12,50');
  fireEvent.press(screen.getByRole('radio', { name: 'Meals' }));
  await tap('Submit');
  await sees('Pending');
  expect((await api.get('/expenses')).items).toMatchObject([
    { amount: '12.50', receiptId: expect.any(String) },
  ]);
});

test('an export goes to the share sheet as a file that Excel reads as UTF-8', async () => {
  const { api } = await signIn(await company.hire());
  await api.post('/expenses', {
    amount: '8',
    currency: 'EUR',
    category: 'meals',
    date: '2027-01-05',
    reason: 'Café',
  });
  const write = jest.spyOn(File.prototype, 'write');
  launch('expenses');
  await tap('Export as CSV');
  await tap('Export');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(shareAsync.mock.lastCall).toMatchObject([
    expect.stringMatching(/\/expenses-[\d-]+\.csv$/),
    { mimeType: 'text/csv' },
  ]);
  expect(write.mock.lastCall[0]).toMatch(/^\ufeffDate,.*\r\n2027-01-05,.*,Meals,Café,,8\.00,EUR,Draft/);
});
