import { pipeline } from 'node:stream';
import { CsvError, parse, type Info } from 'csv-parse';
import { formatLocation, ImportError } from '../ImportError.js';
import { MAX_LINE_LENGTH, readLines } from '../readLines.js';
import type { SourceRow } from './QuestionFormat.js';
import { parseColumnName, type ColumnName } from './spreadsheetValues.js';

const DELIMITERS = [',', ';', '\t'];
const REQUIRED_COLUMNS: ColumnName[] = ['subject', 'grade', 'stem', 'answer'];
const MAX_HEADER_LINE_NUMBER = 50;

interface Header {
  lineNumber: number;
  delimiter: string;
}

/** An unrecognized column is undefined. */
type Columns = (ColumnName | undefined)[];

function validateColumns(columns: Columns, location: string): void {
  const missingColumns = REQUIRED_COLUMNS.filter((name) => !columns.includes(name));
  if (missingColumns.length > 0) {
    throw new ImportError(location, `the header has no column for ${missingColumns.join(', ')}`);
  }
  const duplicateColumn = columns.find((name, index) => name && columns.indexOf(name) < index);
  if (duplicateColumn) {
    throw new ImportError(location, `the header has two columns for ${duplicateColumn}`);
  }
}

/** Finds the first line that names two required columns, skipping any title lines above it. */
async function findHeader(filePath: string, encoding: string): Promise<Header> {
  let lineNumber = 0;
  for await (const line of readLines(filePath, encoding)) {
    lineNumber += 1;
    if (lineNumber > MAX_HEADER_LINE_NUMBER) break;
    for (const delimiter of DELIMITERS) {
      const columns = line.replaceAll('"', '').split(delimiter).map(parseColumnName);
      if (REQUIRED_COLUMNS.filter((name) => columns.includes(name)).length >= 2) {
        return { lineNumber, delimiter };
      }
    }
  }
  throw new ImportError(
    formatLocation(filePath, 1),
    `expected a header with the columns ${REQUIRED_COLUMNS.join(', ')}, ` +
      'separated by commas, semicolons or tabs',
  );
}

/** Streams the non-empty records from the header on, each with the line on which it starts. */
async function* readRecords(filePath: string, encoding: string, header: Header) {
  async function* readTableLines() {
    let lineNumber = 0;
    for await (const line of readLines(filePath, encoding)) {
      lineNumber += 1;
      // Title lines need not be valid CSV. They are blanked so that line numbers stay correct.
      yield lineNumber < header.lineNumber ? '\n' : `${line}\n`;
    }
  }
  // The parser reads ahead of the loop below, so a syntax error needs its own line number.
  let parsedLineCount = 0;
  const parser = parse({
    delimiter: header.delimiter,
    max_record_size: MAX_LINE_LENGTH,
    relax_column_count: true,
    trim: true,
    on_record: (record, { lines }) => {
      parsedLineCount = lines;
      return record;
    },
    info: true,
  });
  const records: AsyncIterable<{ record: string[]; info: Info }> = pipeline(
    readTableLines,
    parser,
    () => undefined, // The iteration below receives the same error.
  );
  try {
    let lineNumber = 1;
    for await (const { record, info } of records) {
      const cells = record.map((cell) => cell.trim());
      if (cells.some(Boolean)) yield { cells, location: formatLocation(filePath, lineNumber) };
      lineNumber = info.lines + 1;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ImportError(formatLocation(filePath, parsedLineCount + 1), error.message);
  }
}

/** Streams a spreadsheet's rows as objects keyed by column name. Empty cells are omitted. */
export async function* readCsvRows(filePath: string, encoding: string): AsyncIterable<SourceRow> {
  const header = await findHeader(filePath, encoding);
  let columns: Columns | undefined;
  for await (const { cells, location } of readRecords(filePath, encoding, header)) {
    if (!columns) {
      columns = cells.map(parseColumnName);
      validateColumns(columns, location);
      continue;
    }
    if (cells.slice(columns.length).some(Boolean)) {
      throw new ImportError(
        location,
        `the row has ${cells.length} cells but the header has ${columns.length}. ` +
          `Quote each cell that contains ${JSON.stringify(header.delimiter)}.`,
      );
    }
    const entries = columns.map((name, index) => [name, cells[index]]);
    yield { location, value: Object.fromEntries(entries.filter(([name, cell]) => name && cell)) };
  }
}
