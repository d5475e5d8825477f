import { concatenateBytes } from '../../src/data/bytes';
import type { FileReader, FileStore, FileWriter } from '../../src/platform/FileStore';
import { FakeDisk } from './FakeDisk';

const FULL_DISK_MESSAGE = 'ENOSPC (No space left on device)';

function isWithin(path: string, rootPath: string): boolean {
  return path === rootPath || path.startsWith(`${rootPath}/`);
}

function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** An in-memory file system that refuses what either phone system refuses. */
export class FakeFileStore implements FileStore {
  readonly documentDirectory = '/documents';
  readonly cacheDirectory = '/cache';
  readonly bytesByPath = new Map<string, Uint8Array>();
  private readonly directories = new Set([this.documentDirectory, this.cacheDirectory]);

  constructor(readonly disk: FakeDisk = new FakeDisk()) {}

  /** Puts a file in place the way another app or a native library would, with its parents. */
  async setFile(path: string, bytes: Uint8Array): Promise<void> {
    this.addDirectories(getParentDirectory(path));
    this.bytesByPath.set(path, bytes);
  }

  async deleteFile(path: string): Promise<void> {
    this.bytesByPath.delete(path);
  }

  getFile(path: string): Uint8Array {
    const bytes = this.bytesByPath.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file, path ${path}`);
    }
    return bytes;
  }

  getFileUri(path: string): string {
    return `file://${path}`;
  }

  async getByteCount(path: string): Promise<number | null> {
    return this.bytesByPath.get(path)?.length ?? null;
  }

  async getFreeByteCount(): Promise<number> {
    return this.disk.freeByteCount;
  }

  async listFileNames(directory: string): Promise<string[]> {
    return [...this.directories, ...this.bytesByPath.keys()]
      .filter((path) => getParentDirectory(path) === directory)
      .map((path) => path.slice(directory.length + 1));
  }

  async createDirectory(directory: string): Promise<void> {
    this.disk.recordWrite(0, FULL_DISK_MESSAGE);
    this.addDirectories(directory);
  }

  async move(sourcePath: string, targetPath: string): Promise<void> {
    this.disk.recordWrite(0, FULL_DISK_MESSAGE);
    this.assertExists(sourcePath);
    this.assertExists(getParentDirectory(targetPath));
    if (this.exists(targetPath)) {
      throw new Error(`EEXIST: targetPath ${targetPath} already exists`);
    }
    if (this.directories.has(sourcePath)) {
      this.addDirectories(targetPath);
    }
    for (const path of this.listFilePaths(sourcePath)) {
      await this.setFile(targetPath + path.slice(sourcePath.length), this.getFile(path));
    }
    await this.deleteTree(sourcePath);
  }

  async remove(path: string): Promise<void> {
    this.disk.recordWrite(0, FULL_DISK_MESSAGE);
    await this.deleteTree(path);
  }

  async openReader(path: string): Promise<FileReader> {
    const bytes = this.getFile(path);
    let offset = 0;
    return {
      byteCount: bytes.length,
      async read(maxByteCount) {
        const chunk = new Uint8Array(bytes.subarray(offset, offset + maxByteCount));
        offset += chunk.length;
        return chunk;
      },
      seek(nextOffset) {
        offset = nextOffset;
      },
      close() {},
    };
  }

  async openWriter(path: string): Promise<FileWriter> {
    this.disk.recordWrite(0, FULL_DISK_MESSAGE);
    this.assertExists(getParentDirectory(path));
    await this.setFile(path, new Uint8Array());
    const chunks: Uint8Array[] = [];
    return {
      write: async (bytes) => {
        this.disk.recordWrite(bytes.length, FULL_DISK_MESSAGE);
        chunks.push(new Uint8Array(bytes));
      },
      close: async () => {
        if (this.exists(path)) {
          await this.setFile(path, concatenateBytes(chunks));
        }
      },
    };
  }

  private exists(path: string): boolean {
    return this.directories.has(path) || this.bytesByPath.has(path);
  }

  private assertExists(path: string): void {
    if (!this.exists(path)) {
      throw new Error(`ENOENT: no such file or directory, path ${path}`);
    }
  }

  private addDirectories(directory: string): void {
    for (let path = directory; path !== ''; path = getParentDirectory(path)) {
      this.directories.add(path);
    }
  }

  private listFilePaths(rootPath: string): string[] {
    return [...this.bytesByPath.keys()].filter((path) => isWithin(path, rootPath));
  }

  private async deleteTree(rootPath: string): Promise<void> {
    [...this.directories]
      .filter((path) => isWithin(path, rootPath))
      .forEach((path) => this.directories.delete(path));
    await Promise.all(this.listFilePaths(rootPath).map((path) => this.deleteFile(path)));
  }
}
