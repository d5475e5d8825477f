import { createMediaFileName } from '../mediaFileName';
import type { MediaItem } from '../records';

export interface AvailableFiles {
  /** The incoming media items whose files have arrived. */
  stagedMediaIds: ReadonlySet<string>;
  /** The files in the media directory. */
  localFileNames: ReadonlySet<string>;
}

/** Decides which file each imported media item gets. An incoming file name is never used. */
export class MediaPlan {
  readonly stagedFileMoves: { mediaId: string; fileName: string }[] = [];
  readonly localFileCopies: { sourceFileName: string; fileName: string }[] = [];
  missingFileCount = 0;

  constructor(
    private readonly files: AvailableFiles,
    private readonly createId: () => string,
  ) {}

  /** Keeps the file of `local`, the stored item with the same id; else takes the staged one. */
  resolveItem(incoming: MediaItem, local?: MediaItem): MediaItem {
    const isStaged = this.files.stagedMediaIds.has(incoming.id);
    if (local && (this.hasFile(local) || !isStaged)) {
      this.missingFileCount += this.hasFile(local) ? 0 : 1;
      return { ...local, stepId: incoming.stepId, sortIndex: incoming.sortIndex };
    }
    const fileName = createMediaFileName(incoming.kind, this.createId());
    if (isStaged) {
      this.stagedFileMoves.push({ mediaId: incoming.id, fileName });
    } else {
      this.missingFileCount += 1;
    }
    return { ...incoming, fileName };
  }

  /** Like `resolveItem`, but the result has a file of its own even if `local` has the same one. */
  resolveCopiedItem(incoming: MediaItem, local?: MediaItem): MediaItem {
    if (!local || !this.hasFile(local)) {
      return this.resolveItem(incoming);
    }
    const fileName = createMediaFileName(incoming.kind, this.createId());
    this.localFileCopies.push({ sourceFileName: local.fileName, fileName });
    return { ...incoming, fileName, bytes: local.bytes };
  }

  private hasFile(item: MediaItem): boolean {
    return this.files.localFileNames.has(item.fileName);
  }
}
