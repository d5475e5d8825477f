import { loadVideoThumbnail } from '../../../src/data/media/videoThumbnails';
import { getMediaPath } from '../../../src/data/mediaFiles';
import { createMediaTarget } from '../../support/createMediaTarget';

async function createStoredVideo() {
  const target = await createMediaTarget({ steps: [{ mediaItems: [{ kind: 'video' }] }] });
  const videoPath = getMediaPath(target.services.fileStore, target.listMediaItems()[0].fileName);
  return { ...target, videoPath };
}

test('a thumbnail is stored in the cache directory', async () => {
  const { services, videoPath, listCachePaths } = await createStoredVideo();

  const thumbnailPath = await loadVideoThumbnail(services, videoPath);

  expect(listCachePaths()).toEqual([thumbnailPath]);
});

test('a stored thumbnail is reused', async () => {
  const { services, videoPath } = await createStoredVideo();
  await loadVideoThumbnail(services, videoPath);

  await loadVideoThumbnail(services, videoPath);

  expect(services.videoEncoder.thumbnailCount).toBe(1);
});

test('a thumbnail is created again after the system has emptied the cache', async () => {
  const { services, videoPath, listCachePaths } = await createStoredVideo();
  await loadVideoThumbnail(services, videoPath);
  await services.fileStore.remove(services.fileStore.cacheDirectory);

  const thumbnailPath = await loadVideoThumbnail(services, videoPath);

  expect(listCachePaths()).toEqual([thumbnailPath]);
});

test('two simultaneous loads leave one file', async () => {
  const { services, videoPath, listCachePaths } = await createStoredVideo();

  await Promise.all([1, 2].map(() => loadVideoThumbnail(services, videoPath)));

  expect(listCachePaths()).toHaveLength(1);
});
