import { canonicalizeText } from './normalizeText.js';

const NUMBER_WORDS = `zero one two three four five six seven eight nine ten eleven twelve [a-z]{3,5}teen
  twenty thirty forty fifty sixty seventy eighty ninety hundred thousand million dozen half thirds?
  quarters? fourths? fifths? twice thrice double triple`;
const OPERATOR_WORDS = 'plus minus times multiplied divided';

const buildWordPattern = (words: string) => `\\b(?:${words.replace(/\s+/g, '|')})\\b`;

const NUMBER = `\\d+(?:\\.\\d+)?|[零一二两三四五六七八九十百千万亿半]|${buildWordPattern(NUMBER_WORDS)}`;
const OPERATOR = `[-+×÷/=<>≤≥≠加减乘除]|${buildWordPattern(OPERATOR_WORDS)}`;

const TOKEN_PATTERN = new RegExp(`(${NUMBER})|(${OPERATOR})|[a-z]+|\\S`, 'gu');

// Brackets are operators only next to an operand; an empty pair is an answer blank.
const BRACKET = String.raw`[(\[](?=[\s{]*[-\da-z])|(?<=[\da-z][\s}]*)[)\]]`;
const NOTATION = String.raw`[\p{Sm}^%·]|_(?=[{\da-z])(?<!__)|(?<=\d)(?:!|:(?=\d))`;
const QUANTITY_PATTERN = new RegExp([NUMBER, OPERATOR, BRACKET, NOTATION].join('|'), 'gu');

/** Lists a stem's numbers and operators in order, including powers, roots and brackets. */
export function listQuantities(stem: string): string[] {
  return canonicalizeText(stem).match(QUANTITY_PATTERN) ?? [];
}

/** Groups numbers and operators by their kind and by the tokens on either side of them. */
function groupByContext(normalizedText: string): Map<string, string[]> {
  const tokens = [...normalizedText.matchAll(TOKEN_PATTERN)];
  const valuesByContext = new Map<string, string[]>();
  for (const [index, [value, number, operator]] of tokens.entries()) {
    if (!number && !operator) continue;
    const kind = number ? 'number' : 'operator';
    const context = [tokens[index - 1]?.[0], kind, tokens[index + 1]?.[0]].join();
    valuesByContext.set(context, [...(valuesByContext.get(context) ?? []), value]);
  }
  return valuesByContext;
}

/** Tells whether the query has a number or operator at a position where the stem has another. */
export function hasQuantityConflict(normalizedQuery: string, normalizedStem: string): boolean {
  const stemValuesByContext = groupByContext(normalizedStem);
  return [...groupByContext(normalizedQuery)].some(([context, queryValues]) => {
    const stemValues = stemValuesByContext.get(context);
    return stemValues && queryValues.some((value) => !stemValues.includes(value));
  });
}
