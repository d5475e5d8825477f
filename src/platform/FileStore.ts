export interface FileReader {
  readonly byteCount: number;
  /** Reads the next bytes. Returns fewer than `maxByteCount` only at the end of the file. */
  read(maxByteCount: number): Promise<Uint8Array>;
  seek(offset: number): void;
  close(): void;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Paths are absolute and have no `file://` scheme. */
export interface FileStore {
  readonly documentDirectory: string;
  readonly cacheDirectory: string;
  /** The URI from which an image or video view loads the file at `path`. */
  getFileUri(path: string): string;
  /** Null when `path` does not exist. */
  getByteCount(path: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  /** Empty when `directory` does not exist. */
  listFileNames(directory: string): Promise<string[]>;
  /** Also creates missing parents. */
  createDirectory(directory: string): Promise<void>;
  /** Moves a file or directory. `targetPath` must not exist, and its parent must. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing `path` is no error. */
  remove(path: string): Promise<void>;
  openReader(path: string): Promise<FileReader>;
  /** Creates or truncates the file at `path`, whose parent must exist. */
  openWriter(path: string): Promise<FileWriter>;
}
