import {
  constrainZoom,
  NO_ZOOM,
  scaleAround,
} from '../../../src/features/capture/components/zoomGeometry';

const FRAME = { width: 400, height: 800 };
const LANDSCAPE_PHOTO = { width: 2000, height: 1000 };

test('zooming keeps the focused point in position', () => {
  expect(scaleAround(NO_ZOOM, 2, { x: 300, y: 400 }, FRAME)).toEqual({ scale: 2, x: -100, y: 0 });
});

test.each([
  [0.2, 1],
  [40, 5],
])('a target scale of %d is limited to %d', (targetScale, expectedScale) => {
  expect(scaleAround(NO_ZOOM, targetScale, { x: 0, y: 0 }, FRAME).scale).toBe(expectedScale);
});

test('panning stops at the photo’s edge', () => {
  expect(constrainZoom({ scale: 2, x: 900, y: 0 }, LANDSCAPE_PHOTO, FRAME).x).toBe(200);
});

test('a photo stays centred along an axis on which it fits the frame', () => {
  expect(constrainZoom({ scale: 2, x: 0, y: 90 }, LANDSCAPE_PHOTO, FRAME).y).toBe(0);
});
