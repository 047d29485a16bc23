import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { WebView } from 'react-native-webview';
import { upload } from '../support/uploads.js';
import { company, launch, sees, seesHeading, server, signIn, tap } from './support/phone.js';
import { nativeModule as video } from './support/video.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => null) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => null) }));

async function view(name, content) {
  const file = await upload(await signIn(company.admin), name, content);
  launch(`attachments/${file.id}`);
  await seesHeading(file.name);
  return file;
}

const frame = () => screen.UNSAFE_getByType(WebView).props;
const pageSays = (message) =>
  act(() => frame().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

test('the web view stays on its preview, and a link in it opens once it has been read', async () => {
  const { id } = await view('Notes.txt', 'Door code');
  const { uri } = frame().source;
  expect(uri).toContain(`${server.url}/previews/${id}`);
  const urls = [uri, `${server.url}/health`, 'cadran://settings'];
  expect(urls.map((url) => frame().onShouldStartLoadWithRequest({ url }))).toEqual([true, false, false]);

  pageSays({ type: 'started' });
  pageSays({ type: 'shown' });
  expect(screen.queryByLabelText('Loading')).toBeNull();
  pageSays({ type: 'link', address: urls[2] });
  expect(screen.queryByText('Open this link?')).toBeNull();
  pageSays({ type: 'link', address: urls[1] });
  await tap('Open');
  expect(openBrowserAsync.mock.calls).toEqual([[urls[1]]]);
});

test('a refused file goes to the share sheet, under a name that is no path', async () => {
  const { id } = await view('Coût: 50%.txt', 'Door code');
  const download = jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('No space'));
  pageSays({ type: 'refused', message: 'It is locked.' });
  fireEvent.press(await sees('Save or share'));
  await sees(/could not be saved/);

  download.mockImplementationOnce(async (from, to) => to);
  fireEvent.press(await screen.findByLabelText('Save or share'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(download.mock.lastCall[0]).toContain(`${server.url}/downloads/${id}`);
  expect(decodeURI(shareAsync.mock.lastCall[0])).toContain(`/shared/${id}/Coût_ 50_.txt`);
});

test('a video plays, and says when the phone has no decoder for it', async () => {
  const { id } = await view('Leak.avi', 'RIFF\0\0\0\0AVI LIST\0\0\0\0');
  const [player] = video.made.mock.lastCall;
  expect(player.source.uri).toContain(`${server.url}/downloads/${id}`);
  expect(player.playing).toBe(true);
  act(() => player.emit('sourceLoad', { availableVideoTracks: [{ isSupported: false }] }));
  await sees(/only play the sound/);
  act(() => player.emit('statusChange', { status: 'error' }));
  await sees(/cannot play its format/);
  expect(video.made).toHaveBeenCalledTimes(1);
});

test("an address in a description opens in the app's own browser", async () => {
  const { api } = await signIn(company.admin);
  const { id } = await api.post('/tasks', { title: 'Read', description: `See ${server.url}/health.` });
  launch(`tasks/${id}`);
  fireEvent.press(await screen.findByRole('link', { name: /health/ }));
  expect(openBrowserAsync.mock.calls).toEqual([[`${server.url}/health`]]);
});
