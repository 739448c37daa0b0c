const WIDE_CHARACTERS = /[\u2e80-\u9fff\uff00-\uffef]/g;
const LIST_MARKER = /^([(（]?(\d{1,2}|[A-Ha-h]|[一二三四五六七八九十]+)[.．、)）](?!\d)|[•·①-⑳-])/;
/** In Latin characters. Shorter lines belong to a list or a poem. */
const MIN_WRAPPED_WIDTH = 30;
const MIN_FILLED_FRACTION = 0.8;

function getTextWidth(text: string): number {
  return text.length + (text.match(WIDE_CHARACTERS)?.length ?? 0);
}

/** Joins the lines that only the page's width broke, so that the text wraps evenly on the strip. */
export function unwrapLines(text: string): string {
  const lines = text.split('\n').map((line) => line.trim());
  const minWidth = Math.max(
    MIN_WRAPPED_WIDTH,
    MIN_FILLED_FRACTION * Math.max(...lines.map(getTextWidth)),
  );

  function getSeparator(line: string, nextLine: string): string {
    if (getTextWidth(line) < minWidth || nextLine === '' || LIST_MARKER.test(nextLine)) return '\n';
    const isBetweenWords = getTextWidth(line.slice(-1) + nextLine[0]) === 2 && !line.endsWith('-');
    return isBetweenWords ? ' ' : '';
  }

  return lines
    .map((line, index) => (index === 0 ? line : getSeparator(lines[index - 1], line) + line))
    .join('');
}
