import { isBlank, isWithinLength } from './text';

export type NameError = 'empty' | 'tooLong' | 'duplicate';

/** Two labels, categories or learners are duplicates when their name keys are equal. */
export function getNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function isSameName(firstName: string, secondName: string): boolean {
  return getNameKey(firstName) === getNameKey(secondName);
}

export function validateName(
  name: string,
  existingNames: readonly string[],
  maxLength: number,
): NameError | null {
  if (isBlank(name)) {
    return 'empty';
  }
  if (!isWithinLength(name.trim(), maxLength)) {
    return 'tooLong';
  }
  return existingNames.some((existingName) => isSameName(existingName, name)) ? 'duplicate' : null;
}
