/** The side of the square that the stroke outlines are drawn in. The y axis points down. */
export const STROKE_VIEWPORT_SIZE = 128;

/** Returns one SVG path per stroke in writing order, or none when `character` is not bundled. */
export function loadStrokePaths(character: string): string[] {
  const outlines = require('@/assets/generated/strokeOutlines.json') as Partial<
    Record<string, string>
  >;
  return outlines[character]?.split('|') ?? [];
}
