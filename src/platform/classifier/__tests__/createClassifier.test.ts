import { statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import MODEL_LABELS from '../../../../assets/scanner/labels.json';
import { MemoryFileStore } from '../../../../dev/standIns/memoryFileStore';
import { PROJECT_DIRECTORY } from '../../../../scripts/paths';
import { createSharpImageResizer } from '../../../../scripts/scanner/nodeServices';
import { createTestRuntime } from '../../../../test/support/testRuntime';
import { createClassifier } from '../createClassifier';

async function createFixture(confidences = {}) {
  const files = new MemoryFileStore();
  const model = {
    run: jest.fn(async () => Float32Array.from(MODEL_LABELS, label => confidences[label] ?? 0)),
  };
  const runtime = { loadModel: jest.fn(async () => model) };
  const imageResizer = createSharpImageResizer(files);
  const classifier = createClassifier({ runtime, imageResizer, files });
  const background = { r: 200, g: 100, b: 20 };
  const image = sharp({ create: { width: 400, height: 100, channels: 3, background } });
  const imagePath = files.writeTemporaryFile('jpg', new Uint8Array(await image.jpeg().toBuffer()));
  return { files, model, runtime, classifier, imagePath };
}

test('the labels are the modelLabel of every species, and _other', async () => {
  const { catalog } = await createTestRuntime();
  const expectedLabels = ['_other', ...catalog.allSpecies.map(species => species.modelLabel)];

  expect([...MODEL_LABELS].sort()).toEqual(expectedLabels.sort());
});

test('the bundled model takes at most 6 MB', () => {
  const { size } = statSync(path.join(PROJECT_DIRECTORY, 'assets/scanner/model.tflite'));

  expect(size).toBeLessThanOrEqual(6_000_000);
});

test('the model receives the image stretched to 192 x 192 RGB pixels', async () => {
  const { classifier, model, imagePath } = await createFixture();

  await classifier.classify(imagePath);

  const [pixels] = model.run.mock.calls[0];
  expect(pixels).toHaveLength(192 * 192 * 3);
  expect([...pixels.slice(0, 3)]).toEqual([200, 100, 20].map(value => expect.closeTo(value, -1)));
});

test.each([
  ['a portrait image is cropped to its central square', { width: 300, height: 400 }, 255],
  ['a landscape image keeps its top and bottom', { width: 500, height: 400 }, 0],
  ['a very narrow image keeps its top and bottom', { width: 100, height: 400 }, 0],
])('%s', async (_name, { width, height }, expectedEdgeValue) => {
  const { classifier, files, model } = await createFixture();
  const barHeight = 40;
  const whiteImageWithBlackBars = await sharp({
    create: { width, height: height - 2 * barHeight, channels: 3, background: 'white' },
  })
    .extend({ top: barHeight, bottom: barHeight, background: 'black' })
    .jpeg()
    .toBuffer();

  await classifier.classify(
    files.writeTemporaryFile('jpg', new Uint8Array(whiteImageWithBlackBars)),
  );

  const [pixels] = model.run.mock.calls[0];
  expect(pixels).toHaveLength(192 * 192 * 3);
  expect(pixels[0]).toBeCloseTo(expectedEdgeValue, -1);
  expect(pixels.at(-1)).toBeCloseTo(expectedEdgeValue, -1);
});

test('with a thumbnail, the model still receives the pixels of the image', async () => {
  const { classifier, files, model, imagePath } = await createFixture();
  const thumbnail = sharp({ create: { width: 40, height: 10, channels: 3, background: 'black' } });
  const thumbnailBytes = new Uint8Array(await thumbnail.jpeg().toBuffer());

  await classifier.classify(imagePath, files.writeTemporaryFile('jpg', thumbnailBytes));

  const [pixels] = model.run.mock.calls[0];
  expect(pixels[0]).toBeCloseTo(200, -1);
});

test('predictions come with the most probable label first', async () => {
  const { classifier, imagePath } = await createFixture({ carp: 0.25, pike: 0.75 });

  expect((await classifier.classify(imagePath)).slice(0, 2)).toEqual([
    { label: 'pike', confidence: 0.75 },
    { label: 'carp', confidence: 0.25 },
  ]);
});

test('the model loads once, on first use', async () => {
  const { classifier, runtime, imagePath } = await createFixture();
  expect(runtime.loadModel).not.toHaveBeenCalled();

  await Promise.all([classifier.classify(imagePath), classifier.classify(imagePath)]);

  expect(runtime.loadModel).toHaveBeenCalledTimes(1);
});

test('a failed load is retried with the next image', async () => {
  const { classifier, runtime, imagePath } = await createFixture();
  runtime.loadModel.mockRejectedValueOnce(new Error('out of memory'));

  await expect(classifier.classify(imagePath)).rejects.toThrow('out of memory');

  expect(await classifier.classify(imagePath)).toHaveLength(MODEL_LABELS.length);
});

test('an output that does not match the labels is an error', async () => {
  const { classifier, model, imagePath } = await createFixture();
  model.run.mockResolvedValue(new Float32Array(3));

  await expect(classifier.classify(imagePath)).rejects.toThrow('3 probabilities for 63 labels');
});

test('an unreadable image has no predictions', async () => {
  const { classifier, files } = await createFixture();

  expect(await classifier.classify(files.writeTemporaryFile('jpg', new Uint8Array(9)))).toEqual([]);
});

test('the resized copy is deleted and the image is kept', async () => {
  const { classifier, files, imagePath } = await createFixture();

  await classifier.classify(imagePath);

  expect([...files.contents.keys()]).toEqual([imagePath]);
});
