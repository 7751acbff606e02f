/** In Unicode code points, so that an emoji is never cut in half. */
export const MAX_NAME_LENGTH = 60;

export type NameProblem = 'empty' | 'too_long';

const DUPLICATE_SUFFIX = / \(\d{1,3}\)$/;
/** White space, zero-width characters and the word joiner draw nothing. */
const INVISIBLE_TEXT = /^[\s\u200B-\u200F\u2060]*$/;

/** Trims `text`, collapses its white space and composes its accents. */
export function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function getNameLength(text: string): number {
  return [...normalizeName(text)].length;
}

export function findNameProblem(text: string): NameProblem | null {
  if (INVISIBLE_TEXT.test(text)) return 'empty';
  return getNameLength(text) > MAX_NAME_LENGTH ? 'too_long' : null;
}

/** Returns `text` as a name within the length limit, with " (2)", " (3)", … if it is taken. */
export function getUniqueName(text: string, takenNames: ReadonlySet<string>): string {
  const name = truncateName(normalizeName(text), MAX_NAME_LENGTH);
  const baseCharacters = [...name.replace(DUPLICATE_SUFFIX, '')];
  const baseName = baseCharacters.join('');
  let candidate = name;
  for (let copyNumber = 2; takenNames.has(candidate); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const maxLength = MAX_NAME_LENGTH - suffix.length;
    candidate =
      (baseCharacters.length > maxLength ? truncateName(baseName, maxLength) : baseName) + suffix;
  }
  return candidate;
}

function truncateName(name: string, maxLength: number): string {
  return [...name].slice(0, maxLength).join('').trimEnd();
}
