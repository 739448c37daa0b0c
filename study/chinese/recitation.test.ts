import { loadClassicalTexts } from './content';
import { maskParagraphs, type RecitationMode } from './recitation';

function formatParagraphs(paragraphs: string[], mode: RecitationMode): string[] {
  return maskParagraphs(paragraphs, mode).map((clauses) =>
    clauses
      .flat()
      .map(
        ({ prefix, character, isHidden, suffix }) => prefix + (isHidden ? '_' : character) + suffix,
      )
      .join(''),
  );
}

describe('maskParagraphs', () => {
  it('reproduces every bundled text in "whole" mode', () => {
    const paragraphs = loadClassicalTexts().flatMap((text) => text.paragraphs);

    expect(formatParagraphs(paragraphs, 'whole')).toEqual(paragraphs);
  });

  it('hides every second clause, counting across paragraphs', () => {
    expect(formatParagraphs(['人之初，', '性本善。性相近，习相远。'], 'alternateClauses')).toEqual([
      '人之初，',
      '___。性相近，___。',
    ]);
  });

  it('keeps punctuation and the first character of each clause', () => {
    expect(formatParagraphs(['子曰：“温故而知新。”'], 'firstCharacters')).toEqual([
      '子_：“温____。”',
    ]);
  });

  it('gives a character outside the BMP one blank', () => {
    expect(formatParagraphs(['绝𪩘多生怪柏'], 'firstCharacters')).toEqual(['绝_____']);
  });
});
