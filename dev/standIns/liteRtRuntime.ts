import type { TensorRuntime } from '../../src/platform/media';

interface LiteRtSources {
  /** The URL or path of the directory with LiteRT's WebAssembly builds. */
  wasmDirectory: string;
  /** Returns the URL or the bytes of a bundled model. */
  locateModel(assetPath: string): string | Uint8Array;
}

const PREVIEW_SOURCES: LiteRtSources = {
  wasmDirectory: '/litert/',
  locateModel: assetPath => `/bundled/${assetPath}`,
};

/** Runs the phone's .tflite file on the CPU. LiteRT itself loads with the first model. */
export function createLiteRtRuntime(sources = PREVIEW_SOURCES): TensorRuntime {
  return {
    async loadModel(assetPath) {
      const { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } =
        await import('@litertjs/core');
      await (getGlobalLiteRtPromise() ?? loadLiteRt(sources.wasmDirectory));
      const model = await loadAndCompile(sources.locateModel(assetPath), { accelerator: 'wasm' });
      const inputShape = model.getInputDetails()[0]?.shape;
      return {
        async run(input) {
          const inputTensor = new Tensor(input.slice(), inputShape);
          const [outputTensor] = await model.run(inputTensor).finally(() => inputTensor.delete());
          if (!outputTensor) {
            throw new Error(`assetPath "${assetPath}" is a model without an output tensor`);
          }
          const output = Float32Array.from(outputTensor.toTypedArray());
          outputTensor.delete();
          return output;
        },
      };
    },
  };
}
