import type { Procedure } from './records';

/** Narrower than \p{M}, which also holds kana voicing marks and Indic and Thai vowels. */
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Lowercase letters that Unicode does not decompose into a base letter and an accent. */
const BASE_TEXT_BY_LETTER: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ŧ: 't',
  ς: 'σ',
};
const LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_TEXT_BY_LETTER).join('')}]`, 'g');

/** Records are immutable, so an entry never goes stale and is collected with its record. */
const searchTextByProcedure = new WeakMap<Procedure, string>();

/** Removes letter case, accents and outer spaces. Recomposes, so "ハ" is no prefix of "パ". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .replace(LETTER_PATTERN, (letter) => BASE_TEXT_BY_LETTER[letter] ?? letter)
    .normalize('NFC')
    .trim();
}

/** The normalized title and labels, one per line so that no query matches across two of them. */
export function getSearchText(procedure: Procedure): string {
  let searchText = searchTextByProcedure.get(procedure);
  if (searchText === undefined) {
    searchText = normalizeSearchText([procedure.title, ...procedure.labels].join('\n'));
    searchTextByProcedure.set(procedure, searchText);
  }
  return searchText;
}
