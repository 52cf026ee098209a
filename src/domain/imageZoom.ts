import { clamp } from './clamp';

export interface Size {
  width: number;
  height: number;
}

/** Relative to the centre of the viewport. */
export interface Offset {
  x: number;
  y: number;
}

/** At a `scale` of 1 the whole image fits into the viewport. */
export interface Zoom extends Offset {
  scale: number;
}

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM_SCALE = 6;

/** Multiplies the scale by `factor`; the part of the image at `focus` stays where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Offset): Zoom {
  const scale = clamp(zoom.scale * factor, FITTED_ZOOM.scale, MAX_ZOOM_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * ratio,
    y: focus.y - (focus.y - zoom.y) * ratio,
  };
}

/** Stops the image at its edges, and centres it along an axis on which it fits. */
export function constrainZoom({ scale, x, y }: Zoom, image: Size, viewport: Size): Zoom {
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * fitScale * scale - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}
