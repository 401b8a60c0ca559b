/** 4 bytes each, with a suffix, stay below the 255 bytes of a file name. */
const MAX_CODE_POINT_COUNT = 50;
/** Path syntax, what Windows and URIs reserve, control characters, direction overrides and lone surrogates. */
const UNSAFE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\s/\\:*?"<>|#%\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff]+/gu;

/** `title` as far as every file system accepts it, followed by `suffix`, which must itself be a valid name. */
export const toFileName = (title: string, suffix: string): string => {
  const safeTitle = title
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/^[ .-]+/, '');
  return `${[...safeTitle].slice(0, MAX_CODE_POINT_COUNT).join('').trim()} ${suffix}`.trim();
};
