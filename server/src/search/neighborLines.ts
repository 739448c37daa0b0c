// A question number, or a score marker near the start of the line if the number was misread.
const QUESTION_START_PATTERN =
  /^\s*(?:q|question )?\d{1,2} ?(?:[.,](?!\d)|[、)])|^.{0,14}\d ?(?:分|points|marks|pts) ?[)\]]/i;
const MAX_LEADING_LINE_COUNT = 2;

/**
 * Removes the lines that a loose crop probably took from the neighboring questions: one or two
 * above the first question number, and a last line that starts another question.
 */
export function removeNeighborLines(text: string): string {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  const startsQuestion = (line = '') => QUESTION_START_PATTERN.test(line.normalize('NFKC'));

  const startIndex = lines.findIndex(startsQuestion);
  if (startIndex > 0 && startIndex <= Math.min(MAX_LEADING_LINE_COUNT, lines.length / 2)) {
    lines.splice(0, startIndex);
  }
  if (lines.length > 1 && startsQuestion(lines.at(-1))) lines.pop();
  return lines.join('\n');
}
