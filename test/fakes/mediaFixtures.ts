import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { MediaKind } from '../../src/domain/media';
import type { FakeFileStore } from './FakeFileStore';

const FILE_NAME_BY_KIND = { photo: 'photo.jpg', video: 'video.mp4', audio: 'voice.m4a' };

/** The content of a file that every fake decoder refuses. */
export const UNREADABLE_BYTES = new Uint8Array([0xde, 0xad]);

export function readMediaFixture(kind: MediaKind): Uint8Array {
  const path = join(__dirname, '../fixtures/media', FILE_NAME_BY_KIND[kind]);
  return new Uint8Array(readFileSync(path));
}

/** Writes `bytes` under a new name in `directory`, as a native library does. */
export async function writeUniqueFile(
  fileStore: FakeFileStore,
  directory: string,
  bytes: Uint8Array,
): Promise<string> {
  const path = `${directory}/${randomUUID()}`;
  await fileStore.setFile(path, bytes);
  return path;
}

export function assertDecodable(fileStore: FakeFileStore, path: string): void {
  if (fileStore.getFile(path) === UNREADABLE_BYTES) {
    throw new Error(`path ${path} cannot be decoded`);
  }
}
