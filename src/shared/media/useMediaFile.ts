import { useCallback, useEffect, useState } from 'react';
import { getMediaPath } from '../../data/mediaFiles';
import type { MediaItem } from '../../domain/records';
import { useServices } from '../contexts';

export interface MediaFile {
  path: string;
  uri: string;
  isMissing: boolean;
  /** For an image that exists and cannot be decoded. */
  markMissing: () => void;
}

/** Assumes that the file exists until getByteCount resolves, so that it renders at once. */
export function useMediaFile({ fileName }: MediaItem): MediaFile {
  const { fileStore } = useServices();
  const path = getMediaPath(fileStore, fileName);
  const [missingPath, setMissingPath] = useState<string | null>(null);
  const markMissing = useCallback(() => setMissingPath(path), [path]);

  useEffect(() => {
    fileStore.getByteCount(path).then((byteCount) => {
      if (byteCount === null) {
        markMissing();
      }
    }, markMissing);
  }, [fileStore, markMissing, path]);

  return { path, uri: fileStore.getFileUri(path), isMissing: missingPath === path, markMissing };
}
