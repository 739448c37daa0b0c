export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\r\n\u2028\u2029]/);
}

/** A list is stored as tab-separated values. A row may have fewer cells than the list has columns. */
export function parseRows(value: string): string[][] {
  return splitLines(value).map((line) => line.split('\t'));
}

export function serializeRows(rows: string[][]): string {
  return rows.map((cells) => cells.join('\t')).join('\n');
}

/** Pads or truncates `cells` to `columnCount`. */
export function resizeRow(cells: string[], columnCount: number): string[] {
  return Array.from({ length: columnCount }, (_, index) => cells.at(index) ?? '');
}

interface CellPosition {
  rowIndex: number;
  columnIndex: number;
  columnCount: number;
}

/** Writes typed or pasted `text` to a cell. Its tabs fill the next columns; its lines become rows. */
export function writeCell(
  rows: string[][],
  { rowIndex, columnIndex, columnCount }: CellPosition,
  text: string,
): string[][] {
  const lastOffset = columnCount - 1 - columnIndex;
  const writtenRows = parseRows(text).map((cells, lineIndex) => {
    const previousCells = lineIndex === 0 ? rows[rowIndex] : [];
    const fittedCells = cells
      .slice(0, lastOffset + 1)
      .map((cell, offset) => (offset === lastOffset ? cells.slice(offset).join(' ') : cell));
    return [
      ...resizeRow(previousCells, columnIndex),
      ...fittedCells,
      ...previousCells.slice(columnIndex + fittedCells.length),
    ];
  });
  return [...rows.slice(0, rowIndex), ...writtenRows, ...rows.slice(rowIndex + 1)];
}
