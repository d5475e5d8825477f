import type { Services } from '../../platform/Services';
import { getTemporaryDirectory } from '../mediaFiles';
import { removeTemporaryFiles } from './removeTemporaryFiles';

/**
 * Resolves with the path of the thumbnail of `videoPath`, creating it if it is absent. Thumbnails
 * are temporary files, so those of deleted videos are gone after the next launch.
 */
export async function loadVideoThumbnail(
  { fileStore, videoEncoder }: Pick<Services, 'fileStore' | 'videoEncoder'>,
  videoPath: string,
): Promise<string> {
  const directory = `${getTemporaryDirectory(fileStore)}/thumbnails`;
  const thumbnailPath = `${directory}/${videoPath.split('/').at(-1)}.jpg`;
  if (await fileStore.getByteCount(thumbnailPath)) {
    return thumbnailPath;
  }
  if (!(await fileStore.getByteCount(videoPath))) {
    throw new Error(`videoPath ${videoPath} is missing or empty`);
  }

  await fileStore.createDirectory(directory);
  const createdPath = await videoEncoder.createThumbnail(videoPath);
  try {
    await fileStore.move(createdPath, thumbnailPath);
  } catch {
    // Another view of the same video has stored its thumbnail first.
    await removeTemporaryFiles(fileStore, [createdPath]);
  }
  return thumbnailPath;
}
