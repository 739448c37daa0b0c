const TAG_SEPARATOR = /[,，、;；\n]/;
const MAX_SUGGESTION_COUNT = 8;

/** Splits `text` at Latin and Chinese separators, without empty or repeated tags. */
export function parseTags(text: string): string[] {
  const tags = text.split(TAG_SEPARATOR).map((tag) => tag.trim());
  return [...new Set(tags)].filter((tag) => tag !== '');
}

/** Ends with a separator, so that further typing starts a new tag. */
export function formatTags(tags: string[]): string {
  return tags.map((tag) => `${tag}, `).join('');
}

/** Returns whether `tag` contains the text after the last separator of `text`. */
function isCompletion(text: string, tag: string): boolean {
  const fragment = text.split(TAG_SEPARATOR).at(-1)?.trim().toLowerCase() ?? '';
  return fragment !== '' && tag.toLowerCase().includes(fragment);
}

/** Returns known tags that `text` lacks; those that complete its unfinished tag come first. */
export function suggestTags(text: string, knownTags: string[]): string[] {
  const tags = parseTags(text);
  const unusedTags = knownTags.filter((tag) => !tags.includes(tag));
  const completions = unusedTags.filter((tag) => isCompletion(text, tag));
  return [...new Set([...completions, ...unusedTags])].slice(0, MAX_SUGGESTION_COUNT);
}

/** Appends `tag` to `text`, or replaces the unfinished tag that it completes. */
export function applySuggestion(text: string, tag: string): string {
  const tags = parseTags(text);
  return formatTags([...(isCompletion(text, tag) ? tags.slice(0, -1) : tags), tag]);
}
