import Resizer from '@bam.tech/react-native-image-resizer';
import { launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from '../imagePicker';
import { imageResizer } from '../imageResizer';
import { addFile, CACHE_DIRECTORY, exists, listPaths } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

describe('imagePicker', () => {
  it('moves the file behind an encoded URI into the cache', async () => {
    addFile('/app/tmp/Döbel 1.png', 'image');
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///app/tmp/D%C3%B6bel%201.png' }],
    });
    const path = await imagePicker.pickImage();
    expect(listPaths(CACHE_DIRECTORY)).toEqual([path]);
    expect(path).toMatch(/\.png$/);
    expect(await exists('/app/tmp/Döbel 1.png')).toBe(false);
  });

  it('returns null when the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await imagePicker.pickImage()).toBeNull();
  });

  it.each([
    [{ errorCode: 'others', errorMessage: 'Activity error' }, 'Activity error'],
    [{ errorCode: 'permission' }, 'permission'],
    [{ assets: [] }, 'no asset'],
  ])('rejects the response %j', async (response, expectedCause) => {
    launchImageLibrary.mockResolvedValue(response);
    await expect(imagePicker.pickImage()).rejects.toThrow(expectedCause);
  });
});

describe('imageResizer', () => {
  const resize = mode => imageResizer.resize('/a b.jpg', { sizePx: 192, mode, quality: 80 });

  beforeEach(() => {
    addFile('/app/Caches/1f.JPEG', 'image');
    Resizer.createResizedImage.mockResolvedValue({ path: '/app/Caches/1f.JPEG' });
  });

  it.each([
    ['contain', true],
    ['stretch', false],
  ])('requests a JPEG without metadata in mode %s', async (mode, onlyScaleDown) => {
    await resize(mode);
    expect(Resizer.createResizedImage.mock.lastCall).toEqual([
      'file:///a%20b.jpg',
      192,
      192,
      'JPEG',
      80,
      0,
      null,
      false,
      { mode, onlyScaleDown },
    ]);
  });

  it('moves the result into the cache', async () => {
    const path = await resize('contain');
    expect(listPaths(CACHE_DIRECTORY)).toEqual([path]);
  });

  it('rejects an unreadable image', async () => {
    Resizer.createResizedImage.mockRejectedValue(
      new Error('Unable to load source image from path'),
    );
    await expect(resize('contain')).rejects.toThrow('Unable to load');
  });
});
