import { countCharacters } from '../../domain/text';
import type { TextVariant } from '../theme';

const MAX_SCREEN_TITLE_LENGTH = 30;
const MAX_HEADING_LENGTH = 55;

/** A longer `title` is set smaller, so that the warning block or step below it stays in view. */
export function getTitleVariant(title: string): TextVariant {
  const characterCount = countCharacters(title);
  if (characterCount <= MAX_SCREEN_TITLE_LENGTH) {
    return 'screenTitle';
  }
  return characterCount <= MAX_HEADING_LENGTH ? 'heading' : 'barTitle';
}
