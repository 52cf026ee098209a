import type { Ref } from 'react';

export interface CameraHandle {
  /** Returns the path of a temporary JPEG. */
  capturePhoto(): Promise<string>;
}

/** The back camera's preview. It fills its parent and needs the camera permission. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady(capabilities: { hasTorch: boolean }): void;
  /** The device has no camera, or the camera failed. */
  onUnavailable(): void;
}

export interface WebPageHandle {
  postMessage(message: string): void;
}

/** A bundled HTML page. It fills its parent and can read only the files beside and below it. */
export interface WebPageViewProps {
  ref: Ref<WebPageHandle>;
  /** Relative to the bundled assets. */
  assetPath: string;
  accessibilityLabel: string;
  onMessage(message: string): void;
  /** The page's process died; the view must be mounted again. */
  onTerminated(): void;
}
