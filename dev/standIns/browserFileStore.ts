import { clear, del, entries, set } from 'idb-keyval';
import { MemoryFileStore } from './memoryFileStore';

type Bytes = Uint8Array<ArrayBuffer>;

/** Mirrors the data directory into IndexedDB, so that it survives a reload. */
export class BrowserFileStore extends MemoryFileStore {
  private readonly imageUrls = new WeakMap<Bytes, string>();

  static async open({ shouldReset }: { shouldReset: boolean }): Promise<BrowserFileStore> {
    if (shouldReset) {
      await clear();
    }
    return new BrowserFileStore(undefined, await entries<string, Bytes>());
  }

  override writeBytes(path: string, bytes: Bytes): void {
    super.writeBytes(path, bytes);
    if (path.startsWith(this.dataDirectory)) {
      void set(path, bytes);
    }
  }

  protected override deleteFile(path: string): void {
    super.deleteFile(path);
    if (path.startsWith(this.dataDirectory)) {
      void del(path);
    }
  }

  override getImageUri(path: string): string {
    const bytes = this.contents.get(path);
    if (!bytes) {
      return '';
    }
    const url = this.imageUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
    this.imageUrls.set(bytes, url);
    return url;
  }
}
