const DASH_PATTERN = /\s*[-\u2010-\u2015−~〜至到]+\s*/g;
const SEPARATOR_PATTERN = /[,;、。\s]+/;
/** A page, a closed range, or a range that runs to the last page. */
const ITEM_PATTERN = /^\d+(-\d*)?$/;

export function listPageNumbers(lastPageNumber: number, firstPageNumber = 1): number[] {
  return Array.from(
    { length: lastPageNumber - firstPageNumber + 1 },
    (_, index) => firstPageNumber + index,
  );
}

/**
 * Parses text such as `1-3, 5` or `１～３、５` into ascending page numbers without repeats.
 * Returns null if it is malformed or names a page outside 1 to `pageCount`.
 */
export function parsePageRange(text: string, pageCount: number): number[] | null {
  const items = text.normalize('NFKC').replace(DASH_PATTERN, '-').split(SEPARATOR_PATTERN);
  const pageNumbers = new Set<number>();
  for (const item of items.filter(Boolean)) {
    if (!ITEM_PATTERN.test(item)) return null;
    const [first, last = first] = item.split('-').map((bound) => Number(bound || pageCount));
    if (first < 1 || last < first || last > pageCount) return null;
    for (const pageNumber of listPageNumbers(last, first)) pageNumbers.add(pageNumber);
  }
  return [...pageNumbers].sort((left, right) => left - right);
}

/** Formats ascending page numbers, joining consecutive ones into ranges. */
export function formatPageRange(pageNumbers: number[]): string {
  const firstNumbers = pageNumbers.filter((pageNumber) => !pageNumbers.includes(pageNumber - 1));
  const lastNumbers = pageNumbers.filter((pageNumber) => !pageNumbers.includes(pageNumber + 1));
  return firstNumbers
    .map((first, index) =>
      first === lastNumbers[index] ? first : `${first}-${lastNumbers[index]}`,
    )
    .join(', ');
}
