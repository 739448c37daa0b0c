import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/theme';
import type messages from '@/locales/en/tools';

export type ToolId = keyof typeof messages.names;

export interface Tool {
  id: ToolId;
  icon: IconName;
  tone: Tone;
  href: Href;
}

export interface ToolGroup {
  id: keyof typeof messages.groups;
  tools: Tool[];
}

/** A tool without an `href` opens the template definition that has the same id. */
function defineGroup(
  id: ToolGroup['id'],
  tone: Tone,
  entries: [id: ToolId, icon: IconName, href?: Href][],
): ToolGroup {
  const tools = entries.map(([toolId, icon, href]): Tool => ({
    id: toolId,
    icon,
    tone,
    href: href ?? `/tools/template/${toolId}`,
  }));
  return { id, tools };
}

export const TOOL_GROUPS: ToolGroup[] = [
  defineGroup('create', 'coral', [
    ['note', 'note-edit-outline', '/tools/notes'],
    ['text', 'format-text', '/tools/text?mode=normal'],
    ['image', 'image-outline', '/tools/image'],
    ['collage', 'view-dashboard-outline', '/tools/collage'],
    ['banner', 'flag-variant-outline', '/tools/text?mode=banner'],
    ['split', 'view-column-outline', '/tools/split'],
    ['stickers', 'sticker-emoji', '/materials?kind=emoji'],
    ['qrCode', 'qrcode'],
  ]),
  defineGroup('documents', 'blue', [
    ['scanner', 'line-scan', '/tools/scanner'],
    ['documents', 'file-document-outline', '/tools/documents'],
    ['web', 'web', '/tools/web'],
    ['table', 'table'],
  ]),
  defineGroup('labels', 'green', [
    ['label', 'tag-outline', '/tools/templates?kind=label'],
    ['sticky', 'note-text-outline', '/tools/templates?kind=sticky'],
    ['todo', 'format-list-checks', '/tools/templates?kind=todo'],
    ['card', 'card-account-details-outline', '/tools/templates?kind=card'],
    ['nameTags', 'badge-account-horizontal-outline'],
    ['priceTag', 'tag-text-outline'],
    ['barcode', 'barcode'],
    ['myTemplates', 'folder-star-outline', '/tools/templates?kind=mine'],
  ]),
  defineGroup('planners', 'amber', [
    ['calendar', 'calendar-month-outline'],
    ['timetable', 'timetable'],
    ['habitTracker', 'checkbox-marked-circle-outline'],
    ['countdown', 'timer-sand'],
    ['weeklyPlanner', 'calendar-week-outline'],
    ['dailyPlanner', 'calendar-clock-outline'],
    ['shoppingList', 'cart-outline'],
    ['rewardChart', 'star-outline'],
  ]),
  defineGroup('everyday', 'violet', [
    ['wifiCard', 'wifi'],
    ['useByLabel', 'fridge-outline'],
    ['cableFlag', 'power-plug-outline'],
    ['giftTag', 'gift-outline'],
    ['coupon', 'ticket-confirmation-outline'],
    ['bookmark', 'bookmark-outline'],
    ['flashCards', 'cards-outline'],
    ['poems', 'feather', '/materials?kind=poem'],
  ]),
  defineGroup('paper', 'blue', [
    ['linedPaper', 'view-headline'],
    ['squaredPaper', 'grid'],
    ['dottedPaper', 'dots-grid'],
    ['staffPaper', 'music-clef-treble'],
  ]),
  defineGroup('textLayouts', 'coral', [
    ['smallText', 'format-font-size-decrease', '/tools/text?mode=small'],
    ['fixedLength', 'ruler', '/tools/text?mode=fixedLength'],
    ['verticalText', 'format-text-rotation-vertical', '/tools/text?mode=vertical'],
  ]),
];

export const TOOLS = TOOL_GROUPS.flatMap((group) => group.tools);
