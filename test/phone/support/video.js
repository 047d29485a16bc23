class VideoPlayer extends globalThis.expo.SharedObject {
  constructor(source) {
    super();
    this.source = source;
    nativeModule.made(this);
  }

  play() {
    this.playing = true;
  }

  release() {
    this.playing = false;
  }
}

export const nativeModule = { VideoPlayer, made: jest.fn() };
