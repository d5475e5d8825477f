import { useEffect, useState } from 'react';
import { loadVideoThumbnail } from '../../data/media/videoThumbnails';
import { useServices } from '../contexts';

/** Null until the thumbnail exists. A video without one still shows its play button. */
export function useVideoThumbnailUri(videoPath: string): string | null {
  const services = useServices();
  const [thumbnailUri, setThumbnailUri] = useState<string | null>(null);

  useEffect(() => {
    loadVideoThumbnail(services, videoPath).then(
      (path) => setThumbnailUri(services.fileStore.getFileUri(path)),
      () => setThumbnailUri(null),
    );
  }, [services, videoPath]);

  return thumbnailUri;
}
