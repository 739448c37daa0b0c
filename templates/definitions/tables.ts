import { buildTitleBlocks } from '../blocks';
import { listWeekdayNames } from '../calendarDates';
import { defineTemplate } from '../defineTemplate';
import {
  createChoiceField,
  createListField,
  createNumberField,
  createTextField,
  type TemplateContext,
} from '../fields';
import { resizeRow } from '../listRows';
import { buildTable } from '../tableLayout';

const SCHOOL_DAY_COUNT = 5;

const columnCountField = createNumberField({ min: 2, max: 5, defaultValue: 3 });

export const table = defineTemplate({
  fields: {
    title: createTextField({ maxLength: 40 }),
    columnCount: columnCountField,
    cells: createListField({
      isRequired: true,
      maxLength: 60,
      maxRowCount: 60,
      getColumnLabels: (_context, values) =>
        ['A', 'B', 'C', 'D', 'E'].slice(0, columnCountField.parseValue(values.columnCount ?? '')),
    }),
    blankRowCount: createNumberField({ min: 0, max: 30, defaultValue: 0 }),
    firstRow: createChoiceField(['heading', 'plain']),
  },
  buildBlocks({ title, columnCount, cells, blankRowCount, firstRow }) {
    const rows = Array.from({ length: cells.length + blankRowCount }, (_, index) =>
      resizeRow(cells.at(index) ?? [], columnCount),
    );
    const columns = rows[0].map((_, index) => rows.map((row) => row[index]));
    return [...buildTitleBlocks(title), buildTable(rows, columns, firstRow === 'heading')];
  },
});

function listSchoolDays({ language }: TemplateContext): string[] {
  return listWeekdayNames('shortWeekday', language).slice(0, SCHOOL_DAY_COUNT);
}

export const timetable = defineTemplate({
  fields: {
    title: createTextField({ maxLength: 40 }),
    lessons: createListField({
      maxLength: 20,
      maxRowCount: 12,
      keepsBlankRows: true,
      getColumnLabels: listSchoolDays,
    }),
    periodCount: createNumberField({ min: 1, max: 12, defaultValue: 6 }),
  },
  buildBlocks({ title, lessons, periodCount }, context) {
    const days = listSchoolDays(context);
    const periods = Array.from({ length: Math.max(periodCount, lessons.length) }, (_, index) => [
      String(index + 1),
      ...resizeRow(lessons.at(index) ?? [], SCHOOL_DAY_COUNT),
    ]);
    const rows = [['', ...days], ...periods];
    // Sizing every day for all the lessons makes the days equally wide.
    const columns = [[String(periods.length)], ...days.map(() => rows.flat())];
    return [...buildTitleBlocks(title), buildTable(rows, columns, true)];
  },
});
