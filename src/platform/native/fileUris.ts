const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) throw new Error(`Expected a file URI, received "${uri}".`);
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

/** Removes the last segment of a path or URI. */
export function getParentDirectory(pathOrUri: string): string {
  return pathOrUri.slice(0, pathOrUri.lastIndexOf('/'));
}
