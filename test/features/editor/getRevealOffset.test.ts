import {
  getRevealOffset,
  REVEAL_MARGIN,
} from '../../../src/features/editor/services/getRevealOffset';

const geometry = {
  fieldTop: 400,
  fieldHeight: 50,
  caretBottom: null,
  viewportHeight: 300,
  scrollOffset: 250,
};

test('a field in view is not scrolled', () => {
  expect(getRevealOffset(geometry)).toBe(250);
});

test('a field below the viewport is scrolled to its bottom edge', () => {
  expect(getRevealOffset({ ...geometry, scrollOffset: 0 })).toBe(150 + REVEAL_MARGIN);
});

test('a field above the viewport is scrolled to its top edge', () => {
  expect(getRevealOffset({ ...geometry, scrollOffset: 600 })).toBe(400 - REVEAL_MARGIN);
});

test('a field taller than the viewport shows its caret', () => {
  const offset = getRevealOffset({ ...geometry, fieldHeight: 900, caretBottom: 500 });

  expect(offset).toBe(600 + REVEAL_MARGIN);
});

test('a field taller than the viewport is not scrolled until its caret is known', () => {
  expect(getRevealOffset({ ...geometry, fieldHeight: 900, scrollOffset: 800 })).toBe(800);
});
