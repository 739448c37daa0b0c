import type { StripBlock } from '@/types/strip';
import type { StyledText } from '@/types/styledText';

function getPlainText({ text }: StyledText): string {
  return typeof text === 'string' ? text : text.map((run) => run.text).join('');
}

/** Returns the text of each text block, table cell and drawing, in order. */
export function listStripTexts({ blocks }: { blocks: StripBlock[] }): string[] {
  return blocks.flatMap((block) => {
    switch (block.type) {
      case 'text':
        return getPlainText(block);
      case 'table':
        return block.rows.flat().map(getPlainText);
      case 'drawing':
        return block.shapes
          .filter((shape) => shape.type === 'text')
          .map(getPlainText)
          .join(' ');
      case 'group':
        return listStripTexts(block);
      case 'rule':
        return block.style === 'tear' ? '<tear>' : [];
      default:
        return [];
    }
  });
}
