/** The storage that the fake database and the fake file store have in common. */
export class FakeDisk {
  freeByteCount = 64 * 1024 ** 3;
  /** The number of write operations attempted so far. */
  writeCount = 0;
  /** Injects a failure into each write whose zero-based index it accepts. */
  shouldFailWrite: (writeIndex: number) => boolean = () => false;

  /** Throws `fullDiskMessage` if `byteCount` does not fit, or an I/O error if one is injected. */
  recordWrite(byteCount: number, fullDiskMessage: string): void {
    const writeIndex = this.writeCount++;
    if (byteCount > this.freeByteCount) {
      throw new Error(fullDiskMessage);
    }
    if (this.shouldFailWrite(writeIndex)) {
      throw new Error(`injected I/O error at writeIndex ${writeIndex}`);
    }
  }
}
