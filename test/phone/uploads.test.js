import { MIB } from '@cadran/common/limits.js';
import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { Video } from 'react-native-compressor';
import { company, launch, network, outside, sees, server, signIn, tap, type } from './support/phone.js';

jest.mock('expo/fetch', () => ({ fetch: globalThis.outside.fetch }));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));

const LARGE = Array.from({ length: MIB / 16 }, (_, line) => line).join('\n');

function cached(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

async function startTicket() {
  const member = await signIn(await company.hire());
  launch('tickets/new');
  await type('Title', 'The lift is stuck');
  return member;
}

/** Sends the ticket, and gives its attachments once the phone has let go of them. */
async function sendTicket({ id, api }) {
  await tap('Send ticket');
  await waitFor(() => expect(new Directory(Paths.document, 'uploads', id).list().length).toBe(0));
  const { attachments } = await api.get(`/tickets/${(await api.get('/tickets')).items[0].id}`);
  return Promise.all(
    attachments.map(async (each) => ({
      ...each,
      content: await (await outside.fetch(server.url + each.url)).text(),
    })),
  );
}

test("a picked file outlasts the picker's cache and a restart, and arrives whole", async () => {
  const member = await startTicket();
  const uri = cached('1f3a.csv', LARGE);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'Relevé #2.csv', mimeType: 'text/csv' }] });
  network.down = true;
  await tap('Choose files');
  await sees('Waiting for the network');
  expect(new File(uri).exists).toBe(false);

  network.down = false;
  launch('tickets/new');
  expect(await sendTicket(member)).toMatchObject([{ name: 'Relevé #2.csv', content: LARGE }]);
});

test('a video is compressed first, and goes as it is when that fails', async () => {
  const member = await startTicket();
  const video = (fileName) => ({
    uri: cached(fileName, LARGE),
    fileName,
    mimeType: 'video/quicktime',
    duration: 12_500,
  });
  launchImageLibraryAsync.mockResolvedValue({ assets: ['A.MOV', 'B.MOV', 'C.MOV'].map(video) });
  Video.compress
    .mockImplementationOnce(async () => cached('out.mp4', 'Smaller'))
    .mockImplementationOnce(async (uri) => uri)
    .mockRejectedValueOnce(new Error('No encoder'));
  await tap('Photos and videos');
  await sees('C.MOV');
  expect(await sendTicket(member)).toMatchObject([
    { name: 'A.mp4', content: 'Smaller', durationSec: 12.5 },
    { name: 'B.MOV', content: LARGE },
    { name: 'C.MOV', content: LARGE },
  ]);
});

test('a denied camera is explained, and once allowed its photo is shrunk', async () => {
  const member = await startTicket();
  requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValue({ granted: true });
  await tap('Take a photo');
  await sees('Allow the camera to take a photo.');
  await tap('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();

  const saveAsync = jest.fn(async () => ({ uri: cached('out.jpg', 'Smaller') }));
  const context = {
    release: jest.fn(),
    resize: jest.fn(() => context),
    renderAsync: async () => ({ width: 3000, height: 4000, saveAsync, release: jest.fn() }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchCameraAsync.mockResolvedValue({
    assets: [{ uri: cached('9c2e.jpg', LARGE), mimeType: 'image/jpeg' }],
  });
  await tap('Take a photo');
  await sees(/^Photo \d{4}-.*\.jpg$/);
  expect(await sendTicket(member)).toMatchObject([{ content: 'Smaller' }]);
  expect(context.resize).toHaveBeenCalledWith({ width: 2121, height: 2828 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});
