import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import type { TensorModel, TensorRuntime } from '../media';
import { copyAsset } from './bundledAssets';
import { fileStore } from './fileStore';
import { convertPathToUri } from './fileUris';
import { createSerialQueue } from './serialQueue';
import { createTemporaryPath } from './temporaryFiles';

/** fast-tflite has no lock, ignores an input of the wrong size and reuses its output buffer. */
function wrapModel(model: TfliteModel): TensorModel {
  const expectedLength = model.inputs[0]?.shape.reduce((product, size) => product * size, 1);
  const enqueue = createSerialQueue();
  return {
    run: input =>
      enqueue(async () => {
        if (input.length !== expectedLength) {
          throw new Error(`input has ${input.length} bytes; the model expects ${expectedLength}.`);
        }
        // `input` can be a view of a larger buffer.
        const [output] = await model.run([input.slice().buffer]);
        if (!output) throw new Error('The model returned no output tensor.');
        return new Float32Array(output).slice();
      }),
  };
}

export const tensorRuntime: TensorRuntime = {
  async loadModel(assetPath) {
    // fast-tflite cannot read from the APK. It loads the whole file, so the copy is not kept.
    const temporaryPath = createTemporaryPath('tflite');
    try {
      await copyAsset(assetPath, temporaryPath);
      return wrapModel(await loadTensorflowModel({ url: convertPathToUri(temporaryPath) }, []));
    } finally {
      await fileStore.remove(temporaryPath);
    }
  },
};
