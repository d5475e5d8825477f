import type { MediaItem } from './records';

const FILE_EXTENSION_BY_KIND = { photo: 'jpg', video: 'mp4', audio: 'm4a' } as const;

export function createMediaFileName(kind: MediaItem['kind'], uniqueId: string): string {
  return `${uniqueId}.${FILE_EXTENSION_BY_KIND[kind]}`;
}
