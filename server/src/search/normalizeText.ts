/** Reduces a stem or a query to the lower-case characters that appear in print. */
export function normalizeText(text: string): string {
  return text
    .replace(/\\[a-z]+/gi, ' ')
    .replace(/[$^_{}\\]/g, '')
    .normalize('NFKC')
    .toLowerCase();
}
