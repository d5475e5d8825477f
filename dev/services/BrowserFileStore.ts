import { createStore, del, entries, set, type UseStore } from 'idb-keyval';
import { FakeFileStore } from '../../test/fakes/FakeFileStore';

/** The fake file store, kept in IndexedDB across reloads. */
export class BrowserFileStore extends FakeFileStore {
  private readonly urlByBytes = new WeakMap<Uint8Array, string>();
  private readonly storage: UseStore;

  constructor(deviceName: string) {
    super();
    this.storage = createStore(`shopstep-${deviceName}`, 'files');
  }

  async loadStoredFiles(): Promise<void> {
    for (const [path, bytes] of await entries<string, Uint8Array>(this.storage)) {
      await super.setFile(path, bytes);
    }
  }

  override async setFile(path: string, bytes: Uint8Array): Promise<void> {
    await super.setFile(path, bytes);
    await set(path, bytes, this.storage);
  }

  override async deleteFile(path: string): Promise<void> {
    await super.deleteFile(path);
    await del(path, this.storage);
  }

  override getFileUri(path: string): string {
    const bytes = this.bytesByPath.get(path) ?? new Uint8Array();
    const url = this.urlByBytes.get(bytes) ?? URL.createObjectURL(new Blob([bytes as BlobPart]));
    this.urlByBytes.set(bytes, url);
    return url;
  }
}
