import JsBarcode from 'jsbarcode';
import { encode as encodeQr } from 'uqr';

import type { AffineMatrix } from '@/types/shape';
import type { BarcodeBlock, BarcodeFormat, DrawingBlock } from '@/types/strip';
import { clampNumber } from '@/utils/clampNumber';
import { STRIP_WIDTH_DOTS } from '@/utils/stripGeometry';

const QUIET_ZONE_MODULES = { qr: 4, code128: 10, ean13: 11 };
/** Thermal dots spread, so that a module of one dot does not scan. */
const MIN_MODULE_DOTS = 2;
const MAX_BAR_MODULE_DOTS = 4;
const DEFAULT_BAR_HEIGHT = 96;
const DEFAULT_QR_SIDE = 288;

/** Returns rows of modules, "1" for black. Throws when the format cannot hold `value`. */
function encodeModules(format: BarcodeFormat, value: string): string[] {
  try {
    if (format === 'qr') {
      return encodeQr(value, { ecc: 'M', border: 0 }).data.map((row) => row.map(Number).join(''));
    }
    const target: { encodings: { data: string }[] } = { encodings: [] };
    JsBarcode(target, value, { format: format.toUpperCase(), flat: true });
    return [target.encodings.map(({ data }) => data).join('')];
  } catch (cause) {
    throw new Error(`Cannot encode a value of length ${value.length} as ${format}`, { cause });
  }
}

export function canEncodeBarcode(format: BarcodeFormat, value: string): boolean {
  try {
    return value !== '' && encodeModules(format, value).length > 0;
  } catch {
    return false;
  }
}

/** Draws each run of black modules as a rectangle on a unit grid that `transform` scales. */
function drawModules(rows: string[], transform: AffineMatrix, height: number): DrawingBlock {
  const rectangles = rows.flatMap((row, y) =>
    [...row.matchAll(/1+/g)].map((run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`),
  );
  return {
    type: 'drawing',
    height,
    shapes: [{ type: 'path', data: rectangles.join(''), transform, fill: 'black' }],
  };
}

/** Draws a code with whole dots per module. Bars too wide for the paper run along it. */
export function buildBarcodeDrawing(
  { format, value, height }: BarcodeBlock,
  contentWidth: number,
): DrawingBlock {
  const rows = encodeModules(format, value);
  const quietZone = QUIET_ZONE_MODULES[format];
  const moduleCount = rows[0].length;
  const paddedModuleCount = moduleCount + 2 * quietZone;
  const maxModuleDots = Math.floor(STRIP_WIDTH_DOTS / paddedModuleCount);
  const getCenteredX = (width: number) => Math.floor((contentWidth - width) / 2);

  if (format === 'qr') {
    const preferredDots = Math.floor((height ?? DEFAULT_QR_SIDE) / paddedModuleCount);
    const dots = clampNumber(preferredDots, MIN_MODULE_DOTS + 1, maxModuleDots);
    const x = getCenteredX(moduleCount * dots);
    return drawModules(rows, [dots, 0, 0, dots, x, quietZone * dots], paddedModuleCount * dots);
  }
  const barHeight = height ?? DEFAULT_BAR_HEIGHT;
  if (maxModuleDots < MIN_MODULE_DOTS) {
    const dots = MIN_MODULE_DOTS;
    const x = getCenteredX(barHeight);
    return drawModules(
      rows,
      [0, dots, barHeight, 0, x, quietZone * dots],
      paddedModuleCount * dots,
    );
  }
  const dots = Math.min(maxModuleDots, MAX_BAR_MODULE_DOTS);
  return drawModules(rows, [dots, 0, 0, barHeight, getCenteredX(moduleCount * dots), 0], barHeight);
}
