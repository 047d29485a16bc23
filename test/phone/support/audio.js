import { File, Paths } from 'expo-file-system';

class AudioPlayer extends globalThis.expo.SharedObject {
  constructor(source) {
    super();
    this.source = source;
    nativeModule.madePlayer(this);
  }

  play = jest.fn();
  pause = jest.fn();
  remove = jest.fn();
  release = jest.fn();
}

class AudioRecorder extends globalThis.expo.SharedObject {
  constructor(options) {
    super();
    Object.assign(this, { options, durationMillis: 0, uri: new File(Paths.cache, 'recording.m4a').uri });
    nativeModule.madeRecorder(this);
  }

  async prepareToRecordAsync() {
    this.isPrepared = true;
  }

  record() {
    this.isRecording = this.isPrepared;
  }

  getStatus() {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
    return { durationMillis: this.durationMillis };
  }

  async stop() {
    Object.assign(this, { isRecording: false, durationMillis: 0 });
    new File(this.uri).write('\0\0\0\x18ftypmp42\0\0\0\0isommp42');
  }

  release() {
    this.isReleased = true;
  }
}

export const nativeModule = {
  ...{ AudioPlayer, AudioRecorder, madePlayer: jest.fn(), madeRecorder: jest.fn() },
  setAudioModeAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
};
