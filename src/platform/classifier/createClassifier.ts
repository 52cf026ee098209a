import MODEL_LABELS from '../../../assets/scanner/labels.json';
import type { Classifier, ImageResizer, Prediction, TensorModel, TensorRuntime } from '../media';
import type { FileStore } from '../storage';
import { readModelInput } from './readModelInput';

const MODEL_ASSET_PATH = 'scanner/model.tflite';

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

  return {
    async classify(imagePath, thumbnailPath = imagePath) {
      const [pixels, model] = await Promise.all([
        readModelInput({ files, imageResizer }, imagePath, thumbnailPath),
        loadModel(),
      ]);
      return pixels ? rankLabels(await model.run(pixels)) : [];
    },
  };
}
