import fc from 'fast-check';
import { getSearchText, normalizeSearchText } from '../../src/domain/search';
import { buildContent } from '../fixtures/builders';

function isMatch(query: string, title: string, labels: string[] = []) {
  const { procedure } = buildContent({ title, labels });
  return getSearchText(procedure).includes(normalizeSearchText(query));
}

test.each([
  ['part of a word', 'regis', 'Close the register'],
  ['another letter case', 'CLOSE', 'Close the register'],
  ['outer spaces', '  register ', 'Close the register'],
  ['no accents', 'cafe', 'Abrir el café'],
  ['accents that the title lacks', 'café', 'Open the cafe'],
  ['a decomposed query', 'café'.normalize('NFD'), 'Abrir el café'],
  ['a decomposed title', 'vệ sinh', 'Vệ sinh máy'.normalize('NFD')],
  ['d for a stroked d', 'dong quay', 'Đóng quầy'],
  ['i for a dotless i', 'isik', 'Işık'],
  ['i for a dotted capital I', 'icecek', 'İçecek'],
  ['l for a stroked l', 'bulki', 'Bułki'],
  ['ss for a sharp s', 'schliessen', 'Kasse schließen'],
  ['a capital sigma at its end', 'ΚΛΕΙΣ', 'Κλείσιμο'],
  ['decomposed kana', 'パン'.normalize('NFD'), 'パンを焼く'],
  ['pattern characters', '(2+1)', 'Offer (2+1)'],
])('a query matches with %s', (_description, query, title) => {
  expect(isMatch(query, title)).toBe(true);
});

test.each([
  ['a voiced kana for a plain one', 'パン', 'ハンドル'],
  ['a plain kana for a voiced one', 'ハ', 'パン'],
  ['another Devanagari vowel sign', 'कुल', 'किला'],
  ['the start of a Hangul syllable', '가', '간장'],
  ['a regular expression', 'c.*r', 'Close the register'],
])('a query does not match with %s', (_description, query, title) => {
  expect(isMatch(query, title)).toBe(false);
});

test('a query matches any label', () => {
  expect(isMatch('HYG', 'Close the register', ['cash', 'hygiene'])).toBe(true);
});

test('a query does not match across the title and a label', () => {
  expect(isMatch('register cash', 'Close the register', ['cash'])).toBe(false);
});

test('a record is normalized only once', () => {
  const { procedure } = buildContent();
  getSearchText(procedure);
  const normalizeSpy = jest.spyOn(String.prototype, 'normalize');

  getSearchText(procedure);

  const callCount = normalizeSpy.mock.calls.length;
  normalizeSpy.mockRestore();
  expect(callCount).toBe(0);
});

test('an edited record is searched by its new title', () => {
  const { procedure } = buildContent({ title: 'Open' });
  getSearchText(procedure);

  expect(getSearchText({ ...procedure, title: 'Close' })).toBe('close');
});

test('any title is found by its own decomposed text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (title) => isMatch(title.normalize('NFD'), title)),
    { seed: 1 },
  );
});
