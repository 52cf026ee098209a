import { Platform } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { tensorRuntime } from '../tensorRuntime';
import { addAsset, CACHE_DIRECTORY, listPaths, readFile } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));

/** Sums its input. Like the library, it shares one input and one output buffer between calls. */
function createSumModel() {
  const inputTensor = new Uint8Array(3);
  const outputTensor = new Float32Array(1);
  return {
    inputs: [{ shape: [1, 1, 1, 3] }],
    async run([input]) {
      if (input.byteLength === inputTensor.length) inputTensor.set(new Uint8Array(input));
      await Promise.resolve();
      outputTensor[0] = inputTensor.reduce((sum, value) => sum + value);
      return [outputTensor.buffer];
    },
  };
}

function loadModel(platform = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  addAsset(platform, 'scanner/model.tflite', 'weights');
  loadTensorflowModel.mockImplementation(async ({ url }) => {
    await readFile(new URL(url).pathname);
    return createSumModel();
  });
  return tensorRuntime.loadModel('scanner/model.tflite');
}

it.each(['ios', 'android'])('keeps no copy of a loaded model on %s', async platform => {
  await loadModel(platform);
  expect(listPaths(CACHE_DIRECTORY)).toEqual([]);
});

it('gives concurrent calls their own results', async () => {
  const model = await loadModel();
  const outputs = await Promise.all([
    model.run(Uint8Array.of(1, 2, 3)),
    model.run(Uint8Array.of(4, 5, 6)),
  ]);
  expect(outputs).toEqual([Float32Array.of(6), Float32Array.of(15)]);
});

it('passes only the bytes of a view', async () => {
  const model = await loadModel();
  expect(await model.run(Uint8Array.of(9, 1, 2, 3).subarray(1))).toEqual(Float32Array.of(6));
});

it('rejects an input of the wrong length', async () => {
  const model = await loadModel();
  await expect(model.run(new Uint8Array(4))).rejects.toThrow('the model expects 3');
});
