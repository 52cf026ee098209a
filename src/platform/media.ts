export interface ImagePicker {
  /** Returns the path of a temporary copy, or null when the user cancels. */
  pickImage(): Promise<string | null>;
}

export interface ResizeOptions {
  sizePx: number;
  /**
   * `contain` limits the long side and never enlarges, `cover` sets the short side, and `stretch`
   * gives exactly a square.
   */
  mode: 'contain' | 'cover' | 'stretch';
  /** 0 to 100. */
  quality: number;
}

export interface ImageResizer {
  /** Returns the path of a temporary, upright JPEG without metadata. Rejects an unreadable image. */
  resize(sourcePath: string, options: ResizeOptions): Promise<string>;
}

export interface TensorModel {
  /** Runs the model on one input tensor and returns a copy of its output tensor. */
  run(input: Uint8Array): Promise<Float32Array>;
}

export interface TensorRuntime {
  /** `assetPath` is relative to the bundled assets. */
  loadModel(assetPath: string): Promise<TensorModel>;
}

export interface Prediction {
  label: string;
  /** 0 to 1. */
  confidence: number;
}

export interface Classifier {
  /**
   * Returns all labels, the most probable first; none for an unreadable image. `thumbnailPath`, a
   * small copy with the same aspect ratio, saves decoding the image a second time.
   */
  classify(imagePath: string, thumbnailPath?: string): Promise<Prediction[]>;
}
