import type { VideoEncoder, VideoEncodingOptions } from '../../src/platform/VideoEncoder';
import type { FakeFileStore } from './FakeFileStore';
import { assertDecodable, readMediaFixture, writeUniqueFile } from './mediaFixtures';

export class FakeVideoEncoder implements VideoEncoder {
  /** Holds each job at 40% until `finishJob` is called or the job is cancelled. */
  isSlow = false;
  finishJob: (() => void) | null = null;
  readonly requestedMaxSides: number[] = [];
  thumbnailCount = 0;
  private isRunning = false;

  constructor(private readonly fileStore: FakeFileStore) {}

  async encode(path: string, options: VideoEncodingOptions): Promise<string> {
    const { fileStore } = this;
    if (this.isRunning) {
      throw new Error('another encoding job is running');
    }
    if (fileStore.getFile(path).length === 0) {
      return path;
    }
    assertDecodable(fileStore, path);
    this.requestedMaxSides.push(options.maxSidePixels);
    this.isRunning = true;
    try {
      await this.runJob(options);
      return await writeUniqueFile(fileStore, fileStore.cacheDirectory, readMediaFixture('video'));
    } finally {
      this.isRunning = false;
      this.finishJob = null;
    }
  }

  async createThumbnail(path: string): Promise<string> {
    const { fileStore } = this;
    assertDecodable(fileStore, path);
    this.thumbnailCount += 1;
    return writeUniqueFile(fileStore, fileStore.cacheDirectory, readMediaFixture('photo'));
  }

  private async runJob({ signal, onProgress }: VideoEncodingOptions): Promise<void> {
    onProgress(0.4);
    if (this.isSlow) {
      await new Promise<void>((resolve, reject) => {
        this.finishJob = resolve;
        signal.addEventListener('abort', () => reject(new Error('Compression Failed')));
      });
    }
  }
}
