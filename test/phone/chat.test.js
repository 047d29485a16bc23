import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { Bubble } from '../../src/screens/chat/messages/Bubble.js';
import { nativeModule as audio } from './support/audio.js';
import { company, launch, sees, server, signIn, tap } from './support/phone.js';

jest.mock('expo/fetch', () => ({ fetch: globalThis.outside.fetch }));

/** Opens a conversation with one message in it. Gives a function that waits for the next one. */
async function openConversation() {
  const { api } = await signIn(await company.hire());
  const { id } = await api.post('/conversations', { kind: 'direct', memberIds: [company.manager.id] });
  await api.post(`/conversations/${id}/messages`, { body: 'Earlier' });
  launch(`chat/${id}`);
  await sees('Earlier');
  return () =>
    waitFor(async () => {
      const { items } = await api.get(`/conversations/${id}/messages`);
      expect(items.length).toBe(2);
      return items[0];
    });
}

async function record() {
  await tap('Record a voice note');
  await sees('Recording');
  const [recorder] = audio.madeRecorder.mock.lastCall;
  recorder.durationMillis = 4200;
  await sees('0:04');
  return recorder;
}

test('typing draws no message again', async () => {
  const sent = await openConversation();
  const drawn = screen.UNSAFE_getByType(Bubble).props;
  for (const text of ['H', 'Hi', 'Hi there']) fireEvent.changeText(screen.getByLabelText('Message'), text);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi there');
  expect(screen.UNSAFE_getByType(Bubble).props).toBe(drawn);
  await tap('Send');
  expect((await sent()).body).toBe('Hi there');
});

test('a voice note is recorded as m4a, sent with its duration, and played from its link', async () => {
  const sent = await openConversation();
  expect((await record()).options).toMatchObject({ extension: '.m4a', numberOfChannels: 1 });
  await tap('Send');
  const [note] = (await sent()).attachments;
  expect(note).toMatchObject({
    name: expect.stringMatching(/^Voice note .*\.m4a$/),
    mime: 'audio/mp4',
    durationSec: 4.2,
  });

  await tap('Play the voice note');
  const [player] = audio.madePlayer.mock.lastCall;
  await waitFor(() => expect(player.play).toHaveBeenCalled());
  expect(player.source.uri).toContain(`${server.url}/downloads/${note.id}`);
  player.emit('playbackStatusUpdate', { playing: true, currentTime: 2.1 });
  await sees('0:02 / 0:04');
  player.emit('playbackStatusUpdate', { didJustFinish: true });
  await waitFor(() => expect(player.release).toHaveBeenCalled());
});

test('a cancelled voice note frees the microphone and leaves no file', async () => {
  await openConversation();
  const recorder = await record();
  await tap('Discard the voice note');
  await waitFor(() => expect([recorder.isRecording, new File(recorder.uri).exists]).toEqual([false, false]));
});

test('a denied microphone is explained, with the way to the settings', async () => {
  await openConversation();
  audio.requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  Linking.openSettings.mockResolvedValue();
  await tap('Record a voice note');
  await sees('Cadran cannot use the microphone');
  await tap('Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a photo is taken once the camera is ready, and sent', async () => {
  const sent = await openConversation();
  const shot = new File(Paths.cache, 'shot.jpg');
  shot.write('Pixels');
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: true });
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: shot.uri });
  await tap('Take a photo');
  await screen.findByRole('button', { name: 'Take the photo', disabled: true });
  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
  await tap('Take the photo');
  await tap('Send');
  expect((await sent()).attachments).toMatchObject([
    { name: expect.stringMatching(/^Photo .*\.jpg$/), size: 6 },
  ]);
});
