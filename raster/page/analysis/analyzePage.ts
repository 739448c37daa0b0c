import {
  type Bounds,
  containsCenter,
  getHeight,
  getWidth,
  padBounds,
  uniteBounds,
} from '../bounds';
import type { GrayImage } from '../../grayImage';
import type { PageTraits } from '../ink/flattenPage';
import { sumBy } from '../statistics';
import { buildTextLine } from './buildTextLine';
import { type Cluster, createCluster } from './cluster';
import { type Component, touchesBorder } from './findComponents';
import { findFigures, findRuledTables, isFrame } from './findFigures';
import { findFragments } from './findFragments';
import { findSegments, type Segment } from './findSegments';
import { type Figure, groupParagraphs, type PageElement } from './groupParagraphs';
import { joinLines } from './joinLines';
import { measureInk } from './measureInk';
import { measureLineScript, measurePageScript } from './measureScript';
import { deskewComponent, measureSkew } from './skew';
import { splitColumns } from './splitColumns';

/** All bounds are in page coordinates: pixels of `ink` after a rotation by `-skew`. */
export interface PageAnalysis {
  traits: PageTraits;
  ink: GrayImage;
  inkLevel: number;
  skew: number;
  /** The height in pixels of a Chinese character at the body text's font size. */
  characterSize: number;
  contentBounds: Bounds;
  /** In reading order. A blank page has none. */
  elements: PageElement[];
}

interface Column {
  lines: Cluster[];
  figures: Cluster[];
}

/** Tests for a line of dirt, or of the slivers that a crop or a shadow leaves at the border. */
function isSpeck({ components }: Cluster, ink: GrayImage, glyphHeight: number): boolean {
  return (
    components.length < 3 &&
    components.every((component) => {
      const maxSize = (touchesBorder(component, ink) ? 0.9 : 0.35) * glyphHeight;
      return Math.max(getWidth(component), getHeight(component)) < Math.max(5, maxSize);
    })
  );
}

function findColumns(components: Component[], ink: GrayImage, glyphHeight: number): Column[] {
  const tables = findRuledTables(components, glyphHeight).map((bounds) =>
    createCluster(components.filter((component) => containsCenter(bounds, component))),
  );
  const tableParts = new Set(tables.flatMap((table) => table.components));
  const text = findFragments(
    components.filter((component) => !tableParts.has(component)),
    glyphHeight,
  );

  const { figures, fragments } = findFigures(
    [...tables, ...text.graphics],
    text.fragments,
    glyphHeight,
  );
  return splitColumns([...figures, ...fragments], glyphHeight).map((clusters) => ({
    lines: joinLines(
      clusters.filter((cluster) => !figures.includes(cluster)),
      glyphHeight,
    ).filter((line) => !isSpeck(line, ink, glyphHeight)),
    figures: clusters.filter((cluster) => figures.includes(cluster)),
  }));
}

function createFigure({ components }: Cluster): Figure {
  // The padding keeps the antialiased edges of strokes.
  const parts = components.map((component) => padBounds(component, 2));
  return { type: 'figure', ...uniteBounds(parts), parts };
}

/** Finds the skew, columns, paragraphs, words and figures of a page. */
export async function analyzePage(
  ink: GrayImage,
  traits: PageTraits,
  yieldIfDue: () => Promise<void>,
): Promise<PageAnalysis> {
  const { inkLevel, threshold, glyphHeight, ...measurement } = measureInk(ink, traits);
  await yieldIfDue();

  const skew = measureSkew(measurement.components, glyphHeight, traits.isDigital);
  const components = measurement.components.map((component) => deskewComponent(component, skew));
  const frames = components.filter((component) =>
    isFrame(component, components, glyphHeight, skew),
  );
  await yieldIfDue();

  const columns = findColumns(
    components.filter((component) => !frames.includes(component)),
    ink,
    glyphHeight,
  );
  await yieldIfDue();

  const columnSegments = columns.map((): Segment[][] => []);
  for (const [columnIndex, { lines }] of columns.entries()) {
    for (const line of lines) {
      columnSegments[columnIndex].push(findSegments(line, { ink, threshold, skew }, glyphHeight));
      await yieldIfDue();
    }
  }

  const script = measurePageScript(columnSegments.flat(2), glyphHeight);
  const elements = columns.flatMap(({ figures }, columnIndex) => {
    const lines = columnSegments[columnIndex].map((segments) =>
      buildTextLine(
        segments,
        measureLineScript(segments, glyphHeight, script),
        script,
        traits.isDigital && skew === 0,
      ),
    );
    return groupParagraphs(lines, figures.map(createFigure));
  });
  // Where pen marks or table rules hold most of the text, the remaining lines are a poor sample.
  const textPartCount = sumBy(
    columns.flatMap(({ lines }) => lines),
    (line) => line.components.length,
  );
  const characterSize =
    textPartCount > components.length / 3 ? script.characterSize : 1.1 * glyphHeight;
  const contentBounds = padBounds(uniteBounds([...elements, ...frames]), 2);
  return {
    ink,
    inkLevel,
    traits,
    skew,
    characterSize,
    contentBounds,
    elements,
  };
}
