import { createHorizontalLine, createSpacer } from '@/stripBuilders/study/commonBlocks';
import type { Shape, TextShape } from '@/types/shape';
import type { DrawingBlock, StripBlock } from '@/types/strip';
import { CONTENT_WIDTH_DOTS, DOTS_PER_MM } from '@/utils/stripGeometry';

import { createTextShape } from '../blocks';
import {
  formatDate,
  listMonthWeeks,
  listWeekdayNames,
  listWeekDays,
  WEEK_START_DAYS,
} from '../calendarDates';
import { defineTemplate } from '../defineTemplate';
import { createDateField, createKeyField, createListField, createNumberField } from '../fields';

const DAY_WIDTH = 51;
const NOTE_LINE_HEIGHT = 48;

const goalsField = createListField({ maxLength: 80, maxRowCount: 10 });

/** A large `title` at the left and a small `detail` at the right. */
function buildPlannerHeader(title: string, detail: string, titleWidth: number): DrawingBlock {
  const detailBox = { x: titleWidth, y: 12, width: CONTENT_WIDTH_DOTS - titleWidth, height: 40 };
  return {
    type: 'drawing',
    height: 60,
    shapes: [
      createTextShape(
        title,
        { x: 0, y: 0, width: titleWidth, height: 52 },
        { size: 42, font: 'song', isBold: true, align: 'left' },
      ),
      createTextShape(detail, detailBox, { font: 'song', align: 'right' }),
    ],
  };
}

function buildGoalBlocks(goals: string[][]): StripBlock[] {
  if (goals.length === 0) return [];
  const rows = goals.map(([goal]) => [{ text: '□', isBold: true }, { text: goal }]);
  return [{ type: 'table', columnWeights: [1, 12], minRowHeight: 38, rows }, createSpacer(10)];
}

function createDayShapes(texts: string[], height: number, style: Partial<TextShape>): Shape[] {
  return texts.map((text, index) =>
    createTextShape(text, { x: 1 + index * DAY_WIDTH, y: 0, width: DAY_WIDTH, height }, style),
  );
}

function createDottedLine(x: number, y: number): Shape {
  return { ...createHorizontalLine(x, CONTENT_WIDTH_DOTS, y), dash: [2, 4] };
}

export const calendar = defineTemplate({
  fields: {
    month: createDateField({ isMonth: true }),
    weekStart: createKeyField(WEEK_START_DAYS),
    noteLineCount: createNumberField({ min: 0, max: 10, defaultValue: 0 }),
  },
  buildBlocks({ month, weekStart, noteLineCount }, { language }) {
    const weekdayNames = listWeekdayNames('narrowWeekday', language, weekStart);
    const weekRows = listMonthWeeks(month, weekStart).map((days) =>
      createDayShapes(
        days.map((day) => String(day?.getDate() ?? '')),
        NOTE_LINE_HEIGHT,
        { size: 24 },
      ),
    );
    const noteRows = Array.from({ length: noteLineCount }, (): Shape[] => []);
    return [
      buildPlannerHeader(formatDate(month, 'month', language), String(month.getFullYear()), 280),
      {
        type: 'drawing',
        height: 36,
        shapes: [
          {
            type: 'rect',
            x: 0,
            y: 0,
            width: CONTENT_WIDTH_DOTS,
            height: 36,
            cornerRadius: 8,
            fill: 'black',
          },
          ...createDayShapes(weekdayNames, 36, { size: 22, isBold: true, ink: 'white' }),
        ],
      },
      ...[...weekRows, ...noteRows].map((shapes): DrawingBlock => ({
        type: 'drawing',
        height: NOTE_LINE_HEIGHT,
        shapes: [...shapes, createDottedLine(0, NOTE_LINE_HEIGHT - 1)],
      })),
    ];
  },
});

function buildDayBox(day: Date, height: number, language: string): DrawingBlock {
  const box = { x: 1, y: 7, height: height - 8, cornerRadius: 10 };
  const middle = box.y + box.height / 2;
  const style = { isBold: true, ink: 'white' } as const;
  return {
    type: 'drawing',
    height,
    shapes: [
      { type: 'rect', ...box, width: CONTENT_WIDTH_DOTS - 2 },
      { type: 'rect', ...box, width: 68, fill: 'black' },
      createTextShape(
        formatDate(day, 'shortWeekday', language),
        { x: 1, y: middle - 29, width: 68, height: 26 },
        { ...style, size: 20 },
      ),
      createTextShape(
        String(day.getDate()),
        { x: 1, y: middle - 4, width: 68, height: 34 },
        { ...style, size: 28 },
      ),
    ],
  };
}

export const weeklyPlanner = defineTemplate({
  fields: {
    week: createDateField(),
    weekStart: createKeyField(WEEK_START_DAYS),
    goals: goalsField,
    dayHeight: createNumberField({ min: 10, max: 30, step: 2, defaultValue: 12, unit: 'mm' }),
  },
  buildBlocks({ week, weekStart, goals, dayHeight }, { t, language }) {
    const days = listWeekDays(week, weekStart);
    const range = [days[0], days[6]]
      .map((day) => formatDate(day, 'monthAndDay', language))
      .join(' – ');
    return [
      buildPlannerHeader(t('templates.print.week'), range, 140),
      ...buildGoalBlocks(goals),
      ...days.map((day) => buildDayBox(day, dayHeight * DOTS_PER_MM, language)),
    ];
  },
});

function buildHourRow(hour: number): DrawingBlock {
  const height = NOTE_LINE_HEIGHT;
  return {
    type: 'drawing',
    height,
    shapes: [
      createTextShape(
        `${hour}:00`,
        { x: 0, y: 0, width: 60, height },
        { size: 20, isBold: true, align: 'right' },
      ),
      { type: 'line', x1: 71, y1: 0, x2: 71, y2: height },
      createDottedLine(76, height - 1),
    ],
  };
}

export const dailyPlanner = defineTemplate({
  fields: {
    date: createDateField(),
    goals: goalsField,
    startHour: createNumberField({ min: 0, max: 23, defaultValue: 8, unit: 'hour' }),
    hourCount: createNumberField({ min: 1, max: 24, defaultValue: 12 }),
  },
  buildBlocks: ({ date, goals, startHour, hourCount }, { language }) => [
    buildPlannerHeader(
      formatDate(date, 'monthAndDay', language),
      formatDate(date, 'weekday', language),
      210,
    ),
    ...buildGoalBlocks(goals),
    { type: 'rule', style: 'solid' },
    ...Array.from({ length: hourCount }, (_, index) => buildHourRow((startHour + index) % 24)),
  ],
});
