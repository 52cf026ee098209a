import { toByteArray } from 'base64-js';
import { decode as decodeJpeg } from 'jpeg-js';
import MODEL_LABELS from '../../../assets/scanner/labels.json';
import type {
  Classifier,
  ImageResizer,
  Prediction,
  ResizeOptions,
  TensorModel,
  TensorRuntime,
} from '../media';
import type { FileStore } from '../storage';

const MODEL_ASSET_PATH = 'scanner/model.tflite';
/** The model takes uint8 RGB pixels of shape [1, 192, 192, 3] and was trained on stretched images. */
const INPUT_OPTIONS: ResizeOptions = { sizePx: 192, mode: 'stretch', quality: 95 };

interface ClassifierDependencies {
  runtime: TensorRuntime;
  imageResizer: ImageResizer;
  files: FileStore;
}

function rankLabels(probabilities: Float32Array): Prediction[] {
  if (probabilities.length !== MODEL_LABELS.length) {
    throw new Error(
      `The model returned ${probabilities.length} probabilities for ${MODEL_LABELS.length} labels.`,
    );
  }
  return MODEL_LABELS.map((label, index) => ({
    label,
    confidence: probabilities[index] ?? 0,
  })).sort((first, second) => second.confidence - first.confidence);
}

/** The preprocessing and ranking of every platform. The model loads with the first image. */
export function createClassifier({
  runtime,
  imageResizer,
  files,
}: ClassifierDependencies): Classifier {
  let modelPromise: Promise<TensorModel> | undefined;

  function loadModel(): Promise<TensorModel> {
    modelPromise ??= runtime.loadModel(MODEL_ASSET_PATH).catch((error: unknown) => {
      // The next image starts a new attempt.
      modelPromise = undefined;
      throw error;
    });
    return modelPromise;
  }

  /** Returns null for an unreadable image. */
  async function readPixels(imagePath: string): Promise<Uint8Array | null> {
    const resizedPath = await imageResizer.resize(imagePath, INPUT_OPTIONS).catch(() => null);
    if (resizedPath === null) {
      return null;
    }
    try {
      const jpegBytes = toByteArray(await files.readBase64(resizedPath));
      return decodeJpeg(jpegBytes, { useTArray: true, formatAsRGBA: false }).data;
    } finally {
      await files.remove(resizedPath);
    }
  }

  return {
    async classify(imagePath) {
      const [pixels, model] = await Promise.all([readPixels(imagePath), loadModel()]);
      return pixels ? rankLabels(await model.run(pixels)) : [];
    },
  };
}
