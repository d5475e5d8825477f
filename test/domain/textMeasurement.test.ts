import { estimateLineCount, estimateTextWidthEm } from '../../src/domain/textMeasurement';

test('each line break starts a line', () => {
  expect(estimateLineCount('a\n\nb', 10)).toBe(3);
});

test('a word that does not fit the rest of a line moves to the next', () => {
  expect(estimateLineCount('counter counter counter', estimateTextWidthEm('counter count'))).toBe(
    3,
  );
});

test('text without spaces breaks between its characters', () => {
  expect(estimateLineCount('关'.repeat(25), estimateTextWidthEm('关'.repeat(10)))).toBe(3);
});
