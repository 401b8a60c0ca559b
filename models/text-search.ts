import { deburr } from 'es-toolkit/string';

/** Removes case and accents, and straightens the quotes that iOS keyboards curl. */
export const foldText = (text: string): string =>
  text
    // `deburr` is slow on Hermes, so it receives only the text that it can change.
    .replace(/[\u0080-\uffff]+/g, run =>
      deburr(run).replace(/[‘’]/g, "'").replace(/[“”]/g, '"'),
    )
    .toLowerCase()
    .replace(/ς/g, 'σ');

/**
 * Tests whether a result of `foldText` contains every word of `query`. A number that the user has
 * finished typing matches only as a whole, so "5 sep" does not match "15 Sep".
 */
export const createQueryMatcher = (
  query: string,
): ((foldedText: string) => boolean) => {
  const patterns = foldText(query)
    .split(/\s+/)
    .map((word, index, words) =>
      index < words.length - 1 && /^#?\d+$/.test(word)
        ? new RegExp(`(^|\\D)${word}(\\D|$)`)
        : word,
    );
  return foldedText =>
    patterns.every(pattern =>
      typeof pattern === 'string'
        ? foldedText.includes(pattern)
        : pattern.test(foldedText),
    );
};

/** True when `text` contains every word of `query`, ignoring case and accents. */
export const matchesQuery = (text: string, query: string): boolean =>
  createQueryMatcher(query)(foldText(text));
