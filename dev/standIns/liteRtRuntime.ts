import type { TensorRuntime } from '../../src/platform/media';

export function createLiteRtRuntime(): TensorRuntime {
  return { loadModel: assetPath => Promise.reject(new Error(`Not implemented: ${assetPath}`)) };
}
