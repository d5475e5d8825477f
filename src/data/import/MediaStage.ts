import type { FileStore } from '../../platform/FileStore';
import { withFileWriter } from '../fileStreams';
import type { ByteSink } from '../frames/byteStreams';
import type { ShopStore } from '../ShopStore';
import { createWorkDirectory } from '../workDirectory';

/** Holds incoming media files in a temporary directory until their records commit. */
export class MediaStage {
  readonly stagedMediaIds = new Set<string>();

  constructor(
    private readonly fileStore: FileStore,
    private readonly directory: string,
  ) {}

  /** `mediaId` must be the id of a validated record, since it names the file. */
  async writeFile(mediaId: string, write: (sink: ByteSink) => Promise<void>): Promise<void> {
    await withFileWriter(this.fileStore, this.getPath(mediaId), write);
    this.stagedMediaIds.add(mediaId);
  }

  getPath(mediaId: string): string {
    return `${this.directory}/${mediaId}`;
  }
}

/** Runs `task` with an empty stage, and removes whatever is left on it afterwards. */
export async function withMediaStage<Result>(
  { fileStore, createId }: ShopStore,
  task: (stage: MediaStage) => Promise<Result>,
): Promise<Result> {
  const directory = await createWorkDirectory(fileStore, createId());
  try {
    return await task(new MediaStage(fileStore, directory.path));
  } finally {
    await directory.remove();
  }
}
