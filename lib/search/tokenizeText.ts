const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Spaces, ASCII punctuation, and the dashes and quotes that names and phone keyboards produce. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/;

/** Splits `text` into lowercase words without diacritics, whether composed or decomposed. */
export function tokenizeText(text: string): string[] {
  const plainText = text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
  return plainText.split(SEPARATORS).filter((word) => word !== '');
}
