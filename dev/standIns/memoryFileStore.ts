import { fromByteArray } from 'base64-js';
import type { DirectoryEntry, FileStore } from '../../src/platform/storage';

type Bytes = Uint8Array<ArrayBuffer>;

const FREE_BYTES = 8 * 1024 ** 3;

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** As strict as the phone's file system about missing directories and existing targets. */
export class MemoryFileStore implements FileStore {
  readonly dataDirectory: string;
  readonly cacheDirectory: string;
  /** By absolute path. */
  readonly contents = new Map<string, Bytes>();
  private readonly directories = new Set<string>();
  private temporaryFileCount = 0;

  constructor(rootDirectory = '/app', initialFiles: [path: string, bytes: Bytes][] = []) {
    this.dataDirectory = `${rootDirectory}/data`;
    this.cacheDirectory = `${rootDirectory}/cache`;
    this.addDirectory(this.dataDirectory);
    this.addDirectory(this.cacheDirectory);
    for (const [path, bytes] of initialFiles) {
      this.addDirectory(getParentPath(path));
      this.contents.set(path, bytes);
    }
  }

  private addDirectory(path: string): void {
    for (let directory = path; directory !== ''; directory = getParentPath(directory)) {
      this.directories.add(directory);
    }
  }

  private assertDirectory(path: string): void {
    if (!this.directories.has(path)) {
      throw new Error(`ENOENT: no such directory: ${path}`);
    }
  }

  readBytes(path: string): Bytes {
    const bytes = this.contents.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return bytes;
  }

  writeBytes(path: string, bytes: Bytes): void {
    this.assertDirectory(getParentPath(path));
    this.contents.set(path, bytes);
  }

  protected deleteFile(path: string): void {
    this.contents.delete(path);
  }

  /** Returns the new file's path in the cache directory. */
  writeTemporaryFile(extension: string, bytes: Bytes): string {
    const path = `${this.cacheDirectory}/temporary-${++this.temporaryFileCount}.${extension}`;
    this.writeBytes(path, bytes);
    return path;
  }

  async createDirectory(path: string): Promise<void> {
    this.addDirectory(path);
  }

  async listDirectory(directory: string): Promise<DirectoryEntry[]> {
    this.assertDirectory(directory);
    return [...this.directories, ...this.contents.keys()]
      .filter(path => getParentPath(path) === directory)
      .map(path => ({
        name: path.slice(directory.length + 1),
        sizeBytes: this.contents.get(path)?.length ?? 0,
        isDirectory: this.directories.has(path),
      }));
  }

  async exists(path: string): Promise<boolean> {
    return this.contents.has(path) || this.directories.has(path);
  }

  async getSizeBytes(path: string): Promise<number> {
    return this.readBytes(path).length;
  }

  async getFreeBytes(): Promise<number> {
    return FREE_BYTES;
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    if (this.contents.has(targetPath)) {
      throw new Error(`EEXIST: file exists: ${targetPath}`);
    }
    this.writeBytes(targetPath, this.readBytes(sourcePath));
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.copyFile(sourcePath, targetPath);
    this.deleteFile(sourcePath);
  }

  async remove(path: string): Promise<void> {
    if (!this.directories.has(path)) {
      this.deleteFile(path);
      return;
    }
    const isInside = (candidate: string) => `${candidate}/`.startsWith(`${path}/`);
    [...this.contents.keys()].filter(isInside).forEach(filePath => this.deleteFile(filePath));
    [...this.directories].filter(isInside).forEach(directory => this.directories.delete(directory));
  }

  async readBase64(path: string): Promise<string> {
    return fromByteArray(this.readBytes(path));
  }

  async readText(path: string): Promise<string> {
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(this.readBytes(path));
  }

  async writeText(path: string, text: string): Promise<void> {
    this.writeBytes(path, new TextEncoder().encode(text));
  }

  getImageUri(path: string): string {
    return `file://${path}`;
  }
}
