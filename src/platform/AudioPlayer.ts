export interface AudioListener {
  onProgress: (positionSec: number) => void;
  onEnd: () => void;
}

export interface AudioPlayback {
  seek(positionSec: number): Promise<unknown>;
  /** Releases the player. It is also needed after `onEnd`. */
  stop(): Promise<unknown>;
}

export interface AudioPlayer {
  /** Resolves once the file at `path` is playing. Rejects if it cannot be decoded. */
  play(path: string, listener: AudioListener): Promise<AudioPlayback>;
}
