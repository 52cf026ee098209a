import type { PreparedPhoto } from '../domain/catchForm';
import type { AppServices } from '../platform/appServices';
import type { ResizeOptions } from '../platform/media';
import type { FileStore } from '../platform/storage';
import type { AppRuntime } from './appRuntime';
import { createId } from './createId';

const PHOTO_OPTIONS: ResizeOptions = { sizePx: 1600, mode: 'contain', quality: 82 };
const THUMBNAIL_OPTIONS: ResizeOptions = { sizePx: 280, mode: 'contain', quality: 70 };

export function getPhotoDirectory(files: FileStore): string {
  return `${files.dataDirectory}/photos`;
}

export function getThumbnailFileName(photoFileName: string): string {
  return `thumbnail-${photoFileName}`;
}

export function getStoredPhotoPaths(files: FileStore, fileName: string): PreparedPhoto {
  const directory = getPhotoDirectory(files);
  return {
    photoPath: `${directory}/${fileName}`,
    thumbnailPath: `${directory}/${getThumbnailFileName(fileName)}`,
  };
}

/** Never rejects: start-up removes whatever is left. */
export async function discardFiles(files: FileStore, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => files.remove(path)));
}

export function discardPhoto(files: FileStore, photo: PreparedPhoto): Promise<void> {
  return discardFiles(files, [photo.photoPath, photo.thumbnailPath]);
}

export async function discardStoredPhoto(files: FileStore, fileName: string | null): Promise<void> {
  if (fileName !== null) {
    await discardPhoto(files, getStoredPhotoPaths(files, fileName));
  }
}

/** Consumes the temporary file at `sourcePath`, which can still carry GPS metadata. */
export async function preparePhoto(
  { files, imageResizer }: Pick<AppServices, 'files' | 'imageResizer'>,
  sourcePath: string,
): Promise<PreparedPhoto> {
  const photoPath = await imageResizer
    .resize(sourcePath, PHOTO_OPTIONS)
    .finally(() => discardFiles(files, [sourcePath]));
  try {
    return { photoPath, thumbnailPath: await imageResizer.resize(photoPath, THUMBNAIL_OPTIONS) };
  } catch (error) {
    await discardFiles(files, [photoPath]);
    throw error;
  }
}

/** Copies instead of moving, so that the form still has its photo when saving fails. */
export async function storePhoto(
  { files, orphanRemoval }: AppRuntime,
  photo: PreparedPhoto,
): Promise<string> {
  await orphanRemoval;
  const fileName = `${createId()}.jpg`;
  const storedPhoto = getStoredPhotoPaths(files, fileName);
  try {
    await files.copyFile(photo.photoPath, storedPhoto.photoPath);
    await files.copyFile(photo.thumbnailPath, storedPhoto.thumbnailPath);
  } catch (error) {
    await discardPhoto(files, storedPhoto);
    throw error;
  }
  return fileName;
}

export async function removeOrphanPhotos(
  files: FileStore,
  photoFileNames: string[],
): Promise<void> {
  const referencedNames = new Set([...photoFileNames, ...photoFileNames.map(getThumbnailFileName)]);
  const directory = getPhotoDirectory(files);
  const entries = await files.listDirectory(directory);
  const orphans = entries.filter(entry => !referencedNames.has(entry.name));
  await discardFiles(
    files,
    orphans.map(entry => `${directory}/${entry.name}`),
  );
}
