import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { SkCanvas, SkFont, SkPaint } from '@shopify/react-native-skia';

import type { Bounds } from '@/raster/page/bounds';
import { createRgbaImage } from '@/raster/page/imagePaint';
import { parsePath } from '@/raster/paint';
import type { RasterContext } from '@/raster/rasterContext';
import { type RenderScope, runInRenderScope } from '@/raster/renderScope';
import type { PrintFont } from '@/types/styledText';
import { memoizeFunction } from '@/utils/memoizeFunction';

export const RED_PEN = '#d8323c';
export const BLUE_PEN = '#2c46b4';
const PRINT_COLOR = '#1e1e1e';

/** One line of text. `y` is its baseline. */
export interface TextMark {
  text: string;
  x: number;
  y: number;
  size: number;
  font?: PrintFont;
  color?: string;
}

/** An SVG path, which is filled unless it has a `strokeWidth`. A gray fill acts as a shadow. */
export interface PathMark {
  path: string;
  strokeWidth?: number;
  color?: string;
}

export interface PageFixture {
  width: number;
  height: number;
  marks: (TextMark | PathMark)[];
  paperColor?: string;
  rotationDegrees?: number;
  /** The standard deviation of the sensor noise, in gray levels. */
  noiseLevel?: number;
  isInverted?: boolean;
  format?: 'png' | 'jpeg';
}

export interface DrawnPage {
  uri: string;
  /** The advance box of every character, before rotation. */
  characters: (Bounds & { character: string })[];
}

/** Stacks `lines` from the baseline `y` down, 1.6 em apart. */
export function createTextLines(lines: string[], style: Omit<TextMark, 'text'>): TextMark[] {
  return lines.map((text, index) => ({ ...style, text, y: style.y + index * 1.6 * style.size }));
}

function loadFont({ skia, trackObject }: RenderScope, family: PrintFont): SkFont {
  const bytes = readFileSync(path.join(__dirname, `../assets/generated/fonts/${family}.ttf`));
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
    skia.Data.fromBytes(new Uint8Array(bytes)),
  );
  if (!typeface) throw new Error(`Cannot decode the font of family ${family}`);
  return trackObject(skia.Font(trackObject(typeface)));
}

function drawText(
  canvas: SkCanvas,
  mark: TextMark,
  font: SkFont,
  paint: SkPaint,
): DrawnPage['characters'] {
  font.setSize(mark.size);
  let right = mark.x;
  return Array.from(mark.text, (character) => {
    const left = right;
    right += font.getGlyphWidths(font.getGlyphIDs(character))[0];
    canvas.drawText(character, left, mark.y, paint, font);
    return {
      character,
      left,
      top: mark.y - 0.88 * mark.size,
      right,
      bottom: mark.y + 0.12 * mark.size,
    };
  });
}

function drawMarks(
  scope: RenderScope,
  canvas: SkCanvas,
  marks: PageFixture['marks'],
): DrawnPage['characters'] {
  const { skia, enums, trackObject } = scope;
  const getFont = memoizeFunction((family: PrintFont) => loadFont(scope, family));
  return marks.flatMap((mark) => {
    const paint = trackObject(skia.Paint());
    paint.setColor(skia.Color(mark.color ?? PRINT_COLOR));
    paint.setBlendMode(enums.BlendMode.Multiply);
    if ('text' in mark) return drawText(canvas, mark, getFont(mark.font ?? 'song'), paint);
    if (mark.strokeWidth) {
      paint.setStyle(enums.PaintStyle.Stroke);
      paint.setStrokeWidth(mark.strokeWidth);
    }
    canvas.drawPath(parsePath(scope, mark.path), paint);
    return [];
  });
}

function addNoise(rgba: Uint8Array, noiseLevel: number): void {
  const channels = new Uint8ClampedArray(rgba.buffer, rgba.byteOffset, rgba.length);
  const amplitude = noiseLevel * Math.sqrt(6);
  let state = 1;
  const getRandomFraction = () => (state = (state * 48271) % 2147483647) / 2147483647;
  for (let offset = 0; offset < channels.length; offset += 4) {
    const noise = amplitude * (getRandomFraction() - getRandomFraction());
    for (let channel = 0; channel < 3; channel++) channels[offset + channel] += noise;
  }
}

/** Draws a synthetic page or photo of a page, and returns it as a `data:` URI. */
export function drawPageFixture(context: RasterContext, fixture: PageFixture): Promise<DrawnPage> {
  const { width, height, paperColor = 'white', rotationDegrees = 0, format = 'png' } = fixture;
  return runInRenderScope(context, (scope) => {
    const { skia, enums } = scope;
    const surface = scope.trackObject(scope.createSurface(width, height));
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color(paperColor));
    canvas.rotate(rotationDegrees, 0, 0);
    const characters = drawMarks(scope, canvas, fixture.marks);
    if (fixture.isInverted) canvas.drawColor(skia.Color('white'), enums.BlendMode.Difference);

    const rgba = scope.readRgbaPixels(surface);
    if (fixture.noiseLevel) addNoise(rgba, fixture.noiseLevel);
    const imageFormat = format === 'png' ? enums.ImageFormat.PNG : enums.ImageFormat.JPEG;
    const bytes = createRgbaImage(scope, rgba, width).encodeToBytes(imageFormat, 80);
    const uri = `data:image/${format};base64,${Buffer.from(bytes).toString('base64')}`;
    return Promise.resolve({ uri, characters });
  });
}
