/** An in-memory react-native-fs with the stricter of the two platforms' behaviours. */
export const DocumentDirectoryPath = '/app/Documents';
export const CachesDirectoryPath = '/app/Caches';
export const MainBundlePath = '/My Apps/Uferbuch.app';

export const CACHE_DIRECTORY = `${CachesDirectoryPath}/temporary`;

const DIRECTORY = Symbol('directory');
const entries = new Map();
const androidAssets = new Map();

beforeEach(() => {
  entries.clear();
  androidAssets.clear();
  entries.set(CACHE_DIRECTORY, DIRECTORY);
});
afterEach(() => jest.restoreAllMocks());

function getParent(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

function readEntry(source, path) {
  if (!source.has(path)) throw new Error(`ENOENT: ${path}`);
  return source.get(path);
}

function createFile(path, content) {
  readEntry(entries, getParent(path));
  if (entries.has(path)) throw new Error(`EEXIST: ${path}`);
  entries.set(path, content);
}

export function addFile(path, content) {
  entries.set(getParent(path), DIRECTORY).set(path, content);
}

export function addAsset(platform, assetPath, content) {
  if (platform === 'android') androidAssets.set(`bundled/${assetPath}`, content);
  else addFile(`${MainBundlePath}/bundled/${assetPath}`, content);
}

export function listPaths(directory) {
  return [...entries.keys()].filter(path => path.startsWith(`${directory}/`));
}

export const exists = async path => entries.has(path);
export const mkdir = jest.fn(async path => void entries.set(path, DIRECTORY));
export const readFile = async path => readEntry(entries, path);
export const readFileAssets = async path => readEntry(androidAssets, path);
export const copyFile = async (source, target) => createFile(target, readEntry(entries, source));
export const copyFileAssets = async (source, target) =>
  createFile(target, readEntry(androidAssets, source));

export async function moveFile(source, target) {
  await copyFile(source, target);
  entries.delete(source);
}

export async function unlink(path) {
  readEntry(entries, path);
  [path, ...listPaths(path)].forEach(entry => entries.delete(entry));
}

export async function readDir(directory) {
  return listPaths(directory)
    .filter(path => getParent(path) === directory)
    .map(path => ({
      name: path.slice(directory.length + 1),
      size: entries.get(path).length ?? 0,
      isDirectory: () => entries.get(path) === DIRECTORY,
    }));
}
