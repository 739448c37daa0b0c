import type { OptionName, TemplateKind } from '@/types/template';

import type { TemplateDefinition } from '../defineTemplate';
import { card } from './card';
import { barcode, qrCode, wifiCard } from './codes';
import { cableFlag, flashCards } from './foldedPrints';
import { bookmark, coupon, giftTag } from './gifts';
import { label } from './label';
import { dottedPaper, linedPaper, squaredPaper, staffPaper } from './paper';
import { calendar, dailyPlanner, weeklyPlanner } from './planners';
import { shoppingList } from './shoppingList';
import { sticky } from './sticky';
import { table, timetable } from './tables';
import { nameTags, priceTag, useByLabel } from './tags';
import { todo } from './todo';
import { countdown, habitTracker, rewardChart } from './trackers';

export const TEMPLATES: Record<TemplateKind, TemplateDefinition> = {
  label,
  sticky,
  todo,
  card,
  qrCode,
  wifiCard,
  barcode,
  table,
  timetable,
  calendar,
  weeklyPlanner,
  dailyPlanner,
  habitTracker,
  shoppingList,
  countdown,
  rewardChart,
  nameTags,
  priceTag,
  useByLabel,
  cableFlag,
  giftTag,
  coupon,
  bookmark,
  flashCards,
  linedPaper,
  squaredPaper,
  dottedPaper,
  staffPaper,
};

export const TEMPLATE_KINDS = Object.keys(TEMPLATES) as TemplateKind[];

/** Returns no designs for a kind that has only one. */
export function listDesigns(kind: TemplateKind): readonly OptionName[] {
  const field = TEMPLATES[kind].fields.find(({ key }) => key === 'design');
  return field?.type === 'choice' ? field.options : [];
}
