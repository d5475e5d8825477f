import { getScrollOffset } from '../../../src/features/viewer/viewmodels/getScrollOffset';

const viewport = { top: 100, height: 400 };
const step = { top: 1000, height: 2000 };

test('a step without a note goes to the top of the viewport', () => {
  expect(getScrollOffset(viewport, step, null)).toBe(900);
});

test('a step keeps its title in view when its warning block fits below', () => {
  expect(getScrollOffset(viewport, step, { top: 1050, height: 200 })).toBe(900);
});

test('a tall title gives way until the whole warning block fits', () => {
  expect(getScrollOffset(viewport, step, { top: 1300, height: 200 })).toBe(1000);
});

test('a warning block taller than the viewport is shown from its top', () => {
  expect(getScrollOffset(viewport, step, { top: 1300, height: 900 })).toBe(1200);
});
