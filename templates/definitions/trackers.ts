import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { buildHeadingBlocks, buildListBlocks } from '@/stripBuilders/study/commonBlocks';
import type { Shape } from '@/types/shape';
import type { DrawingBlock } from '@/types/strip';
import type { FieldErrors } from '@/types/template';
import { chunkItems } from '@/utils/chunkItems';

import { createTextShape } from '../blocks';
import { formatDate, listWeekdayNames } from '../calendarDates';
import { defineTemplate } from '../defineTemplate';
import {
  createDateField,
  createKeyField,
  createListField,
  createNumberField,
  createTextField,
} from '../fields';
import {
  BLACK_FILL,
  CENTERED,
  createBox,
  createCaption,
  createDivider,
  createHeadline,
  createIcon,
  createRow,
  createText,
  createViewBlock,
  FLEXIBLE,
} from '../nodes';
import { createDashedRule, createPath } from '../ornaments';

const PERIOD_DAY_COUNTS = { oneWeek: 7, threeWeeks: 21, oneMonth: 31 };
const CIRCLE_PITCH = 52;
const STARS_PER_ROW = 5;
const STAR = createPath(
  'M30 4l8 17.5l19 2.3l-14 13l3.7 18.8l-16.7 -9.4l-16.7 9.4l3.7 -18.8l-14 -13l19 -2.3z',
  60,
  60,
  { strokeWidth: 2.5 },
);

/** One row of circles to tick, each around its label. */
function buildCircleRow(labels: string[]): DrawingBlock {
  const shapes = labels.flatMap((label, index): Shape[] => {
    const x = index * CIRCLE_PITCH;
    return [
      { type: 'circle', centerX: x + 24, centerY: 26, radius: 21 },
      createTextShape(label, { x, y: 2, width: 48, height: 48 }, { size: 18 }),
    ];
  });
  return { type: 'drawing', height: CIRCLE_PITCH, shapes };
}

export const habitTracker = defineTemplate({
  fields: {
    title: createTextField({ maxLength: 40 }),
    habits: createListField({ isRequired: true, maxLength: 60, maxRowCount: 12 }),
    period: createKeyField(PERIOD_DAY_COUNTS),
  },
  buildBlocks({ title, habits, period }, { t, language }) {
    const labels =
      period === 'oneWeek'
        ? listWeekdayNames('narrowWeekday', language)
        : Array.from({ length: PERIOD_DAY_COUNTS[period] }, (_, index) => String(index + 1));
    const circleRows = chunkItems(labels, 7).map(buildCircleRow);
    return [
      ...buildHeadingBlocks({ title: title || t('tools.names.habitTracker') }),
      ...buildListBlocks(habits.map(([habit]) => [{ type: 'text', text: habit }, ...circleRows])),
    ];
  },
});

export const countdown = defineTemplate({
  fields: {
    event: createTextField({ isRequired: true, maxLength: 40 }),
    eventDate: createDateField({ isRequired: true }),
  },
  findErrors: ({ eventDate }, { today }): FieldErrors =>
    eventDate < parseISO(today) ? { eventDate: { code: 'pastDate' } } : {},
  buildBlocks({ event, eventDate }, { t, language, today }) {
    const dayCount = differenceInCalendarDays(eventDate, parseISO(today));
    const dateText = `${formatDate(eventDate, 'fullDate', language)} · ${formatDate(eventDate, 'weekday', language)}`;
    const node = createBox(
      { ...BLACK_FILL, borderRadius: 22, padding: 4 },
      createHeadline(event, 324, 34, { isInverted: true, style: { margin: 12 } }),
      createBox(
        { gap: 10, padding: 16, paddingTop: 0, borderRadius: 18, backgroundColor: 'white' },
        createHeadline(String(dayCount), 310, 140),
        createCaption(t('templates.print.daysLeft', { count: dayCount }), {
          size: 28,
          isBold: true,
          style: { marginTop: -20 },
        }),
        createDashedRule(320, 8),
        createCaption(dateText, { size: 22 }),
      ),
    );
    return [createViewBlock(node)];
  },
});

export const rewardChart = defineTemplate({
  fields: {
    goal: createTextField({ isRequired: true, maxLength: 60 }),
    name: createTextField({ maxLength: 40 }),
    reward: createTextField({ maxLength: 60 }),
    starCount: createNumberField({ min: 5, max: 50, step: STARS_PER_ROW, defaultValue: 10 }),
  },
  buildBlocks({ goal, name, reward, starCount }) {
    const stars = Array.from({ length: starCount }, () => STAR);
    const node = createBox(
      { gap: 8, padding: 14, borderWidth: 4, borderRadius: 24 },
      createDivider({}, createIcon('trophy', 48)),
      createCaption(name, { font: 'handwritten', size: 26 }),
      createHeadline(goal, 320, 34, { font: 'handwritten' }),
      ...chunkItems(stars, STARS_PER_ROW).map((row) => createRow({ ...CENTERED, gap: 5 }, ...row)),
      reward &&
        createRow(
          { ...BLACK_FILL, gap: 10, marginTop: 6, padding: 12, borderRadius: 12 },
          createIcon('gift', 32, { isInverted: true }),
          createText(reward, { isInverted: true, style: FLEXIBLE }),
        ),
    );
    return [createViewBlock(node)];
  },
});
