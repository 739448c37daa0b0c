import { crc32 } from 'node:zlib';

/** Returns the distinct 32-bit hashes of adjacent token pairs and of long tokens. */
export function extractTerms(normalizedText: string): number[] {
  const tokens = normalizedText.match(/[a-z]+|\d+|\p{L}/gu) ?? [];
  const pairs = tokens.slice(1).map((token, index) => `${tokens[index] ?? ''} ${token}`);
  const terms = [...pairs, ...tokens.filter((token) => token.length >= 3)];
  return [...new Set(terms.map((term) => crc32(term) | 0))];
}
