import type { PrintFont } from '@/types/styledText';
import type { FieldErrors } from '@/types/template';

import { createNumberField } from './fields';
import { createBox, createRow, createSquare, createText, FLEXIBLE, type Child } from './nodes';

/** Of text at the default size. */
export const LINE_HEIGHT = 32;
export const CHECKBOX = createSquare(24, { borderWidth: 2, borderRadius: 4 });

export function createItemRow(leading: Child, item: string, font: PrintFont, trailing?: Child) {
  const alignWithFirstLine = (marker: Child) =>
    marker && createBox({ minHeight: LINE_HEIGHT, justifyContent: 'center' }, marker);
  return createRow(
    { alignItems: 'flex-start', gap: 12, paddingVertical: 10 },
    alignWithFirstLine(leading),
    createBox(FLEXIBLE, createText(item, { font })),
    alignWithFirstLine(trailing),
  );
}

export const blankRowCountField = createNumberField({ min: 0, max: 20, defaultValue: 0 });

interface ListValues {
  items: string[][];
  blankRowCount: number;
}

export function findListErrors({ items, blankRowCount }: ListValues): FieldErrors {
  return items.length + blankRowCount === 0 ? { items: { code: 'emptyList' } } : {};
}

export function appendBlankRows({ items, blankRowCount }: ListValues): string[][] {
  return [...items, ...Array.from({ length: blankRowCount }, () => [''])];
}
