import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import sharp from 'sharp';

import { updateImages } from '../updateImages';
import { createDirectories, readDrawingData, writeSpecies } from './fixtures';

const directories = createDirectories();
const { rootDirectory, contentDirectory, outputDirectory } = directories;
const eel = readDrawingData('eel');

const readImage = variant => readFileSync(`${outputDirectory}/eel-${variant}.webp`);

beforeEach(async () => {
  writeSpecies(contentDirectory, eel, ['eye']);
  await updateImages(directories);
});

afterAll(() => rmSync(rootDirectory, { recursive: true }));

test.each([
  ['list', 420, 210],
  ['detail', 1400, 700],
  ['features', 1400, 700],
])('writes the %s image at %i x %i with transparency', async (variant, width, height) => {
  const metadata = await sharp(`${outputDirectory}/eel-${variant}.webp`).metadata();
  expect(metadata).toMatchObject({ format: 'webp', width, height, hasAlpha: true });
});

test('renders nothing when no input changed', async () => {
  expect(await updateImages(directories)).toEqual([]);
});

test('restores a deleted image byte for byte', async () => {
  const expected = readImage('detail');
  rmSync(`${outputDirectory}/eel-detail.webp`);
  await updateImages(directories);
  expect(readImage('detail').equals(expected)).toBe(true);
});

test('removes the image of a species without a drawing', async () => {
  writeFileSync(`${outputDirectory}/unknown-list.webp`, '');
  await updateImages(directories);
  expect(readdirSync(outputDirectory)).not.toContain('unknown-list.webp');
});

test('moves the markers when the features change', async () => {
  const previous = readImage('features');
  writeSpecies(contentDirectory, eel, ['caudalFin']);
  await updateImages(directories);
  expect(readImage('features').equals(previous)).toBe(false);
});
