/** Counts composed code points, so "ệ" is one character however the keyboard encoded it. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countCharacters(text) <= maxLength;
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Appends `suffix`, first shortening `text` so that the result fits `maxLength`. */
export function appendSuffix(text: string, suffix: string, maxLength: number): string {
  const characters = Array.from(text.normalize('NFC')).slice(
    0,
    maxLength - countCharacters(suffix),
  );
  return `${characters.join('').trimEnd()}${suffix}`;
}
