import type { Size } from '../../../domain/media';

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the photo's centre from the frame's centre. */
type Zoom = {
  x: number;
  y: number;
  scale: number;
};

const MAX_SCALE = 5;
export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Limits the offset so that no gap opens at an edge that the photo could cover. */
export function constrainZoom({ scale, x, y }: Zoom, photo: Size, frame: Size): Zoom {
  'worklet';
  const displayScale = scale * Math.min(frame.width / photo.width, frame.height / photo.height);
  const maxX = Math.max(0, (photo.width * displayScale - frame.width) / 2);
  const maxY = Math.max(0, (photo.height * displayScale - frame.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Changes the scale, keeping the part of the photo under `focus` at its position in the frame. */
export function scaleAround(zoom: Zoom, targetScale: number, focus: Point, frame: Size): Zoom {
  'worklet';
  const scale = clamp(targetScale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  return { scale, x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio };
}
