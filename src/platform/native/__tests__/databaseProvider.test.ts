import { Platform } from 'react-native';
import { open } from 'react-native-nitro-sqlite';
import { createDatabaseProvider } from '../databaseProvider';
import { addAsset, addFile, listPaths, readFile } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-nitro-sqlite', () => ({ open: jest.fn() }));

const CONTENT_DIRECTORY = '/app/Documents/content';
const executeAsync = jest.fn(async () => ({ rows: { _array: [] } }));

beforeEach(() => {
  executeAsync.mockClear();
  open.mockReset().mockReturnValue({ executeAsync });
});

it('opens the user database at userDatabasePath', async () => {
  const provider = createDatabaseProvider();
  await provider.openUserDatabase();
  const [{ location, name }] = open.mock.lastCall;
  expect(`/app/Documents/${location}/${name}`).toBe(provider.userDatabasePath);
});

it.each(['openUserDatabase', 'openContentDatabase'])('%s needs no temporary files', async name => {
  addAsset(Platform.OS, 'content-version.txt', 'b2');
  addAsset(Platform.OS, 'content.db', 'content');
  await createDatabaseProvider()[name]();
  expect(executeAsync).toHaveBeenCalledWith('PRAGMA temp_store = MEMORY', []);
});

it('reuses the connection when start-up is retried', async () => {
  const provider = createDatabaseProvider();
  await provider.openUserDatabase();
  await provider.openUserDatabase();
  expect(open).toHaveBeenCalledTimes(1);
});

describe.each(['ios', 'android'])('the content database on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    addAsset(platform, 'content-version.txt', 'b2\n');
  });

  it('replaces the copy of an older version', async () => {
    addAsset(platform, 'content.db', 'new content');
    addFile(`${CONTENT_DIRECTORY}/content-a1.db`, 'old content');
    await createDatabaseProvider().openContentDatabase();
    expect(listPaths(CONTENT_DIRECTORY)).toEqual([`${CONTENT_DIRECTORY}/content-b2.db`]);
    expect(await readFile(`${CONTENT_DIRECTORY}/content-b2.db`)).toBe('new content');
  });

  it('opens an existing copy of the current version read-only', async () => {
    addFile(`${CONTENT_DIRECTORY}/content-b2.db`, 'content');
    await createDatabaseProvider().openContentDatabase();
    expect(open).toHaveBeenCalledWith({ location: 'content', name: 'content-b2.db' });
    expect(executeAsync).toHaveBeenCalledWith('PRAGMA query_only = ON', []);
  });

  it('opens only on the retry after a failed copy', async () => {
    const provider = createDatabaseProvider();
    await expect(provider.openContentDatabase()).rejects.toThrow('ENOENT');
    expect(open).not.toHaveBeenCalled();
    addAsset(platform, 'content.db', 'content');
    await provider.openContentDatabase();
    expect(open).toHaveBeenCalledTimes(1);
  });
});
