export interface SettingsStorage {
  read(): Promise<string | null>;
  write(serializedSettings: string): Promise<void>;
}

export interface DirectoryEntry {
  name: string;
  sizeBytes: number;
  isDirectory: boolean;
}

/** Every path in the device interfaces is absolute and has no URI scheme. */
export interface FileStore {
  /** Persistent and excluded from cloud backup. Its location can change between launches. */
  readonly dataDirectory: string;
  /** Receives every temporary file that a device interface returns. Emptied at start-up. */
  readonly cacheDirectory: string;
  /** Creates missing parents; succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  exists(path: string): Promise<boolean>;
  getSizeBytes(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** The target's directory must exist, and the target must not. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** The target's directory must exist, and the target must not. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree; succeeds if the path is absent. */
  remove(path: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** Decodes UTF-8; an invalid sequence becomes U+FFFD. */
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** A URI that `Image` can load. */
  getImageUri(path: string): string;
}

/** The files in `build/assets/bundled/`, addressed by relative path. */
export interface BundledAssets {
  /** A URI that `Image` can load. */
  getImageUri(assetPath: string): string;
}

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size. */
  sizeBytes: number;
}

export interface Archiver {
  /** Writes a ZIP file whose entry paths are relative to `sourceDirectory`. */
  pack(sourceDirectory: string, archivePath: string, onProgress: ProgressListener): Promise<void>;
  /** Reads the ZIP file's central directory. Rejects if the file is no complete ZIP file. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  unpack(archivePath: string, targetDirectory: string, onProgress: ProgressListener): Promise<void>;
}
