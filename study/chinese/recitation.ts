export const RECITATION_MODES = ['whole', 'alternateClauses', 'firstCharacters'] as const;
export type RecitationMode = (typeof RECITATION_MODES)[number];

export interface RecitationCharacter {
  character: string;
  isHidden: boolean;
  /** Opening quotation marks and brackets before the character. */
  prefix: string;
  /** Punctuation after the character. */
  suffix: string;
}

const CLAUSE_PATTERN = /[^，。？！；：]+[，。？！；：”’）]*/gu;
const CHARACTER_PATTERN = /([“‘《【（]*)(.)([，。？！；：、”’》】）]*)/gu;

/** Splits `paragraph` after each clause's closing punctuation. */
export function splitClauses(paragraph: string): string[] {
  return paragraph.match(CLAUSE_PATTERN) ?? [];
}

/** Returns the characters of each clause of each paragraph, with those that `mode` hides marked. */
export function maskParagraphs(
  paragraphs: string[],
  mode: RecitationMode,
): RecitationCharacter[][][] {
  let clauseCount = 0;
  return paragraphs.map((paragraph) =>
    splitClauses(paragraph).map((clause) => {
      clauseCount += 1;
      const isClauseHidden = mode === 'alternateClauses' && clauseCount % 2 === 0;
      return Array.from(
        clause.matchAll(CHARACTER_PATTERN),
        ([, prefix, character, suffix], index) => ({
          character,
          isHidden: isClauseHidden || (mode === 'firstCharacters' && index > 0),
          prefix,
          suffix,
        }),
      );
    }),
  );
}
