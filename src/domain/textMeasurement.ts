/**
 * Estimates for a bold sans-serif font, in em. The print engine picks the font, so the widths are
 * rounded up and the estimates err on the large side.
 */
const SPACE_WIDTH_EM = 0.35;
const NARROW_WIDTH_EM = 0.7;
const WIDE_WIDTH_EM = 1.1;
const EMOJI_WIDTH_EM = 1.4;

const NARROW_PATTERN = /[a-ln-vx-z0-9.,:;!?'’"()-]/;

function estimateCharacterWidthEm(character: string): number {
  if (character === ' ') {
    return SPACE_WIDTH_EM;
  }
  if (NARROW_PATTERN.test(character)) {
    return NARROW_WIDTH_EM;
  }
  const isEmoji = character.length > 1 || (character >= '\u2600' && character <= '\u2bff');
  return isEmoji ? EMOJI_WIDTH_EM : WIDE_WIDTH_EM;
}

/** The width of `text` on a single line. */
export function estimateTextWidthEm(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + estimateCharacterWidthEm(character), 0);
}

function estimateParagraphLineCount(paragraph: string, lineWidthEm: number): number {
  let lineCount = 1;
  let usedWidthEm = 0;
  for (const word of paragraph.split(' ')) {
    const wordWidthEm = estimateTextWidthEm(word);
    if (usedWidthEm > 0 && usedWidthEm + wordWidthEm > lineWidthEm) {
      lineCount += 1;
      usedWidthEm = 0;
    }
    // A word that is wider than a line is broken between its characters.
    lineCount += Math.floor(wordWidthEm / lineWidthEm);
    usedWidthEm += (wordWidthEm % lineWidthEm) + SPACE_WIDTH_EM;
  }
  return lineCount;
}

/** The number of lines that `text` fills when it wraps at spaces and keeps its line breaks. */
export function estimateLineCount(text: string, lineWidthEm: number): number {
  return text
    .split('\n')
    .reduce((sum, paragraph) => sum + estimateParagraphLineCount(paragraph, lineWidthEm), 0);
}
