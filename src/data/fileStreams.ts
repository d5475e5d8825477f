import type { FileReader, FileStore } from '../platform/FileStore';
import { type ByteSink, copyBytes } from './frames/byteStreams';

/** Opens the file at `path` for `read`, and closes it afterwards. */
export async function withFileReader<Result>(
  fileStore: FileStore,
  path: string,
  read: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileStore.openReader(path);
  try {
    return await read(reader);
  } finally {
    reader.close();
  }
}

/** Creates the file at `path` for `write`, and closes it afterwards. */
export async function withFileWriter<Result>(
  fileStore: FileStore,
  path: string,
  write: (sink: ByteSink) => Promise<Result>,
): Promise<Result> {
  const writer = await fileStore.openWriter(path);
  try {
    return await write(writer);
  } finally {
    await writer.close();
  }
}

export function copyFile(
  fileStore: FileStore,
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  return withFileReader(fileStore, sourcePath, (reader) =>
    withFileWriter(fileStore, targetPath, (sink) => copyBytes(reader, sink, reader.byteCount)),
  );
}
