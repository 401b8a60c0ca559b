import { deburr } from 'es-toolkit/string';

/** iOS keyboards type a curly apostrophe. */
const foldText = (text: string): string =>
  deburr(text).toLowerCase().replace(/[‘’]/g, "'");

/** True when `text` contains every word of `query`, ignoring case and accents. */
export const matchesQuery = (text: string, query: string): boolean => {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
};
