import type { Ink, Shape } from '@/types/shape';
import type { DrawingBlock, StripDocument } from '@/types/strip';
import { CONTENT_WIDTH_DOTS, DOTS_PER_MM } from '@/utils/stripGeometry';

const SWATCH_INKS: Ink[] = ['black', 'halftone', 'lightHalftone'];
const SWATCH_HEIGHT = 16;
const RULER_HEIGHT = 24;
const TICK_WIDTH = 2;

interface TestPageContent {
  title: string;
  printerName: string;
  fields: [label: string, value: string][];
  footer: string;
}

/** Bands across the head, in which a failed heating element leaves a white line. */
function buildSwatches(): DrawingBlock {
  const shapes = SWATCH_INKS.map((fill, index): Shape => {
    const y = index * SWATCH_HEIGHT;
    return { type: 'rect', x: 0, y, width: CONTENT_WIDTH_DOTS, height: SWATCH_HEIGHT, fill };
  });
  return { type: 'drawing', height: SWATCH_INKS.length * SWATCH_HEIGHT, shapes };
}

/** One tick per millimetre, which shows whether thin lines print sharply. */
function buildRuler(): DrawingBlock {
  const shapes = Array.from({ length: CONTENT_WIDTH_DOTS / DOTS_PER_MM }, (_, mm): Shape => {
    const height = mm % 5 === 0 ? RULER_HEIGHT : RULER_HEIGHT / 2;
    return { type: 'rect', x: mm * DOTS_PER_MM, y: 0, width: TICK_WIDTH, height, fill: 'black' };
  });
  return { type: 'drawing', height: RULER_HEIGHT, shapes };
}

export function buildTestPageStrip({
  title,
  printerName,
  fields,
  footer,
}: TestPageContent): StripDocument {
  const spacer = { type: 'spacer', height: 10 } as const;
  return {
    blocks: [
      { type: 'text', text: title, size: 32, isBold: true, align: 'center' },
      { type: 'text', text: printerName, align: 'center' },
      spacer,
      {
        type: 'table',
        columnWeights: [2, 3],
        rows: fields.map(([label, value]) => [
          { text: label },
          { text: value, isBold: true, align: 'right' },
        ]),
      },
      spacer,
      buildSwatches(),
      spacer,
      buildRuler(),
      spacer,
      { type: 'text', text: footer, size: 20, align: 'center' },
    ],
  };
}
