import type { AudioListener, AudioPlayback, AudioPlayer } from '../../src/platform/AudioPlayer';
import type { FakeFileStore } from './FakeFileStore';
import { assertDecodable } from './mediaFixtures';

class FakeAudioPlayback implements AudioPlayback {
  isPlaying = true;
  positionSec = 0;

  constructor(readonly listener: AudioListener) {}

  async seek(positionSec: number): Promise<void> {
    if (!this.isPlaying) {
      throw new Error('No player instance');
    }
    this.positionSec = positionSec;
  }

  async stop(): Promise<void> {
    this.isPlaying = false;
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  /** Every playback so far, oldest first. */
  readonly playbacks: FakeAudioPlayback[] = [];

  constructor(private readonly fileStore: FakeFileStore) {}

  async play(path: string, listener: AudioListener): Promise<AudioPlayback> {
    assertDecodable(this.fileStore, path);
    const playback = new FakeAudioPlayback(listener);
    this.playbacks.push(playback);
    return playback;
  }
}
