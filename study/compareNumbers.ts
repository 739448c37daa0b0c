const NUMBER = /\d+(?:\.\d+)?/g;

/** A leading "12.", "3、", "(2)" or "第5题". It also matches the start of "1.5", so both readings count. */
const QUESTION_LABEL = /^\s*(?:第\s*\d+\s*题|\(\d+\)|\d+\s*[.、)])/;
const SCORE_LABEL = /\(\D{0,6}\d+\s*(?:分|points?|pts|marks?)\)/gi;
/** Whatever follows the last sentence or equals sign, which is where a student writes an answer. */
const TRAILING_ANSWER = /([=?。])[^=?。]*$/;

export interface NumberComparison {
  isDifferent: boolean;
  /** The numbers to highlight in the stem. */
  differingNumbers: string[];
}

function extractNumbers(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .replace(SCORE_LABEL, '')
      .replace(/frac\s*(\d)(\d)/g, 'frac $1 $2')
      // Recognition reads 3² as 32.
      .replace(/(\d)\^\{?(?=\d)/g, '$1')
      .match(NUMBER) ?? []
  );
}

/** Returns the members of `numbers` that remain after each of `others` has removed one. */
function subtractNumbers(numbers: string[], others: string[]): string[] {
  const remainingNumbers = [...numbers];
  for (const number of others) {
    const index = remainingNumbers.indexOf(number);
    if (index >= 0) remainingNumbers.splice(index, 1);
  }
  return remainingNumbers;
}

/** Compares the numbers of a bank question's LaTeX `stem` with those of the student's `text`. */
export function compareNumbers(stem: string, text: string): NumberComparison {
  const stemNumbers = extractNumbers(stem);
  const labelledText = text.normalize('NFKC');
  const unlabelledText = labelledText.replace(QUESTION_LABEL, '');
  const readings = [unlabelledText, labelledText]
    .flatMap((reading) => [reading, reading.replace(TRAILING_ANSWER, '$1')])
    .map(extractNumbers);

  // Recognition reads stacked fractions row by row, so their order says nothing.
  const isOrdered = !stem.includes('frac');
  const toKey = (numbers: string[]) => (isOrdered ? numbers : [...numbers].sort()).join(' ');
  if (readings.some((numbers) => toKey(numbers) === toKey(stemNumbers))) {
    return { isDifferent: false, differingNumbers: [] };
  }

  const [textNumbers] = readings;
  const absentNumbers = subtractNumbers(stemNumbers, textNumbers);
  const reorderedNumbers =
    stemNumbers.length === textNumbers.length
      ? stemNumbers.filter((number, index) => number !== textNumbers[index])
      : [];
  return {
    isDifferent: true,
    differingNumbers: [...new Set(absentNumbers.length > 0 ? absentNumbers : reorderedNumbers)],
  };
}
