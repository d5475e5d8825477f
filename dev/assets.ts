import { Asset } from 'expo-asset';
import type { MediaItem } from '../src/domain/records';

export function getAssetUrl(assetModule: number | string): string {
  return Asset.fromModule(assetModule).uri;
}

export const MEDIA_FIXTURE_URLS: Record<MediaItem['kind'], string> = {
  photo: getAssetUrl(require('../test/fixtures/media/photo.jpg')),
  video: getAssetUrl(require('../test/fixtures/media/video.mp4')),
  audio: getAssetUrl(require('../test/fixtures/media/voice.m4a')),
};

export async function loadMediaFixture(kind: MediaItem['kind']): Promise<Uint8Array> {
  const response = await fetch(MEDIA_FIXTURE_URLS[kind]);
  return new Uint8Array(await response.arrayBuffer());
}
