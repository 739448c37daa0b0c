import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import svgpath from 'svgpath';

import { loadVolumes } from '@/study/chinese/content';
import { STROKE_VIEWPORT_SIZE } from '@/study/chinese/strokeOrder';

const SOURCE_DIRECTORY = 'node_modules/hanzi-writer-data';
const OUTPUT_PATH = 'assets/generated/strokeOutlines.json';

/** hanzi-writer-data uses a 1,024-unit square whose y axis points up and whose top is y = 900. */
const SOURCE_VIEWPORT_SIZE = 1024;
const SOURCE_TOP = 900;

const MODIFICATION_NOTICE =
  'A subset of hanzi-writer-data, flipped, scaled to 128 units and rounded in January 2027.';

/** Returns the 3,755 level 1 characters of GB 2312, which are in rows 0xB0 to 0xD7. */
function listCommonCharacters(): string[] {
  const bytes: number[] = [];
  for (let row = 0xb0; row <= 0xd7; row++) {
    for (let cell = 0xa1; cell <= 0xfe; cell++) bytes.push(row, cell);
  }
  return Array.from(new TextDecoder('gb2312').decode(Uint8Array.from(bytes)));
}

function listLessonCharacters(): string[] {
  return loadVolumes()
    .flatMap(({ lessons }) => lessons)
    .flatMap((lesson) => [
      ...lesson.writingCharacters,
      ...lesson.readingCharacters,
      ...lesson.words,
    ])
    .flatMap(([text]) => Array.from(text));
}

function compactStrokePath(sourcePath: string): string {
  const scale = STROKE_VIEWPORT_SIZE / SOURCE_VIEWPORT_SIZE;
  return svgpath(sourcePath)
    .translate(0, -SOURCE_TOP)
    .scale(scale, -scale)
    .round(0)
    .rel()
    .toString();
}

/** Writes the stroke outlines of the common and lesson characters, with their licence. */
export async function buildStrokeOutlines(): Promise<void> {
  const outlines: Record<string, string> = {
    notice: MODIFICATION_NOTICE,
    license: await readFile(path.join(SOURCE_DIRECTORY, 'ARPHICPL.TXT'), 'utf8'),
  };
  for (const character of new Set([...listCommonCharacters(), ...listLessonCharacters()])) {
    const sourcePath = path.join(SOURCE_DIRECTORY, `${character}.json`);
    if (!existsSync(sourcePath)) continue;
    const { strokes } = JSON.parse(await readFile(sourcePath, 'utf8')) as { strokes: string[] };
    outlines[character] = strokes.map(compactStrokePath).join('|');
  }
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, JSON.stringify(outlines));
}
