import { crc32 } from 'node:zlib';

// A token is a Latin word, a run of digits, an operator, or one character of any other script.
const TOKEN_PATTERN = /[a-z]+|\d+|[-+÷=<>≤≥≠%\p{L}]/gu;
const MIN_SINGLE_TOKEN_LENGTH = 3;

export function splitTokens(normalizedText: string): string[] {
  // People type × as x, and recognition reads it so.
  return normalizedText.replaceAll('×', 'x').match(TOKEN_PATTERN) ?? [];
}

/** Returns the distinct terms of a text: signed 32-bit hashes of token pairs and long tokens. */
export function extractTerms(normalizedText: string): number[] {
  const terms = new Set<number>();
  let previousToken: string | undefined;
  for (const token of splitTokens(normalizedText)) {
    if (previousToken) terms.add(crc32(`${previousToken} ${token}`) | 0);
    if (token.length >= MIN_SINGLE_TOKEN_LENGTH) terms.add(crc32(token) | 0);
    previousToken = token;
  }
  return [...terms];
}
