import type { Classifier, ImageResizer, TensorRuntime } from '../media';
import type { FileStore } from '../storage';

interface ClassifierDependencies {
  runtime: TensorRuntime;
  imageResizer: ImageResizer;
  files: FileStore;
}

export function createClassifier({ runtime }: ClassifierDependencies): Classifier {
  return { classify: () => runtime.loadModel('scanner/model.tflite').then(() => []) };
}
