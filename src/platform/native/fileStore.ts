import { File, FileMode } from 'expo-file-system';
import RNFS from 'react-native-fs';
import type { FileStore } from '../FileStore';
import { convertPathToUri } from './fileUri';

/** A timer fires on the next frame, so yielding after every chunk would cap the throughput. */
const MAX_BLOCKING_MS = 50;
let lastYieldTimeMs = 0;

/** File handles are synchronous; this lets touches and rendering run during a long copy. */
async function yieldToEventLoop(): Promise<void> {
  if (performance.now() - lastYieldTimeMs >= MAX_BLOCKING_MS) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldTimeMs = performance.now();
  }
}

// Ranged I/O uses expo-file-system: RNFS.read throws on iOS and stops at 2 GB on Android.
export const nativeFileStore: FileStore = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  getFileUri: convertPathToUri,
  createDirectory: (directory) => RNFS.mkdir(directory),
  move: (sourcePath, targetPath) => RNFS.moveFile(sourcePath, targetPath),

  async getByteCount(path) {
    return (await RNFS.exists(path)) ? (await RNFS.stat(path)).size : null;
  },

  async getFreeByteCount() {
    return (await RNFS.getFSInfo()).freeSpace;
  },

  async listFileNames(directory) {
    return (await RNFS.exists(directory)) ? RNFS.readdir(directory) : [];
  },

  async remove(path) {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },

  async openReader(path) {
    const file = new File(convertPathToUri(path));
    const handle = file.open(FileMode.ReadOnly);
    return {
      byteCount: file.size,
      async read(maxByteCount) {
        await yieldToEventLoop();
        return handle.readBytes(maxByteCount);
      },
      seek(offset) {
        handle.offset = offset;
      },
      close: () => handle.close(),
    };
  },

  async openWriter(path) {
    const file = new File(convertPathToUri(path));
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      async write(bytes) {
        await yieldToEventLoop();
        handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },
};
