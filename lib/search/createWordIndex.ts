import SearchableMap from 'minisearch/SearchableMap';

import { tokenizeText } from './tokenizeText';

/** The shortest terms that stay recognisable with each kind of typo. */
const MIN_MISSING_LETTER_TERM_LENGTH = 4;
const MIN_ONE_EDIT_TERM_LENGTH = 5;
const MIN_TWO_EDIT_TERM_LENGTH = 7;

/** Each method returns document indices, in no defined order and with repeats. */
export interface WordIndex {
  /** Finds the words that start with `term`. */
  findByPrefix(term: string): number[];
  /** Finds the whole words one edit away from `term`. */
  findByOneEdit(term: string): number[];
  /** Finds the words that start with `term` but for one typo after its first letter. */
  findByMistypedPrefix(term: string): number[];
  /** Finds the whole words two edits away from `term`. */
  findByTwoEdits(term: string): number[];
}

/** Returns true if `word` starts with `term` but for a missing, extra, wrong or swapped letter. */
function startsWithTypo(word: string, term: string): boolean {
  let index = 0;
  while (index < term.length && word[index] === term[index]) index++;
  if (word.startsWith(term.slice(index), index + 1)) return true;
  if (term.length < MIN_ONE_EDIT_TERM_LENGTH) return false;
  const swappedLetters = term.charAt(index + 1) + term.charAt(index);
  return (
    word.startsWith(term.slice(index + 1), index) ||
    word.startsWith(term.slice(index + 1), index + 1) ||
    word.startsWith(swappedLetters + term.slice(index + 2), index)
  );
}

/** Indexes the words of `textsByDocument`. A text that documents share is indexed only once. */
export function createWordIndex(textsByDocument: string[][]): WordIndex {
  const documentsByText = new Map<string, number[]>();
  textsByDocument.forEach((texts, documentIndex) => {
    for (const text of texts) {
      const documentIndices = documentsByText.get(text);
      if (documentIndices) documentIndices.push(documentIndex);
      else documentsByText.set(text, [documentIndex]);
    }
  });

  const words = new SearchableMap<number[]>();
  documentsByText.forEach((documentIndices, text) => {
    for (const word of tokenizeText(text))
      words.update(word, (otherIndices = []) => otherIndices.concat(documentIndices));
  });

  function findByEdits(term: string, maxEditCount: number): number[] {
    return [...words.fuzzyGet(term, maxEditCount).values()].flatMap(([indices]) => indices);
  }

  return {
    findByPrefix: (term) => [...words.atPrefix(term).values()].flat(),
    findByOneEdit: (term) => (term.length < MIN_ONE_EDIT_TERM_LENGTH ? [] : findByEdits(term, 1)),
    findByTwoEdits: (term) => (term.length < MIN_TWO_EDIT_TERM_LENGTH ? [] : findByEdits(term, 2)),
    // MiniSearch compares whole words, so it misses a typo in a word that is still being typed.
    findByMistypedPrefix: (term) =>
      term.length < MIN_MISSING_LETTER_TERM_LENGTH
        ? []
        : [...words.atPrefix(term[0])].flatMap(([word, indices]) =>
            startsWithTypo(word, term) ? indices : [],
          ),
  };
}
