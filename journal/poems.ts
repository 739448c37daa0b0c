import { formatAttribution } from '@/study/chinese/lessons';
import { splitClauses } from '@/study/chinese/recitation';
import { searchClassicalTexts } from '@/study/chinese/search';
import type { PoemContent } from '@/types/material';

/** Returns the bundled poems that match `query`, with one clause per line. */
export function searchPoems(query: string): PoemContent[] {
  return searchClassicalTexts(query)
    .filter((text) => text.kind === 'poem')
    .map((poem) => ({
      kind: 'poem',
      title: poem.title,
      author: formatAttribution(poem),
      text: poem.paragraphs.flatMap(splitClauses).join('\n'),
    }));
}

/** Returns the styled title, author and verses, leaving out those that are empty. */
export function getPoemSections({ title, author, text }: PoemContent) {
  const style = { type: 'text', font: 'kai', align: 'center' } as const;
  return [
    { ...style, text: title, size: 32, isBold: true },
    { ...style, text: author, size: 22, isBold: false },
    // Latin verses have several times as many characters per line as Chinese ones.
    { ...style, text, size: /[a-z]/i.test(text) ? 22 : 32, isBold: false },
  ].filter((section) => section.text !== '');
}
