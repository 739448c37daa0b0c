import {
  appendBlankRows,
  blankRowCountField,
  CHECKBOX,
  createItemRow,
  findListErrors,
  LINE_HEIGHT,
} from '../checklist';
import { defineTemplate } from '../defineTemplate';
import { createListField, createTextField } from '../fields';
import {
  BLACK_FILL,
  createBox,
  createHeadline,
  createIcon,
  createRow,
  createSquare,
  createText,
  createViewBlock,
  FLEXIBLE,
} from '../nodes';
import { createDashedRule } from '../ornaments';

export const shoppingList = defineTemplate({
  fields: {
    title: createTextField({ maxLength: 40 }),
    items: createListField({
      maxLength: 40,
      maxRowCount: 40,
      getColumnLabels: ({ t }) => [t('templates.columns.item'), t('templates.columns.quantity')],
    }),
    blankRowCount: blankRowCountField,
  },
  findErrors: findListErrors,
  buildBlocks(values, { t }) {
    const header = createRow(
      { gap: 12, paddingBottom: 10, borderBottomWidth: 4 },
      createSquare(
        56,
        { ...BLACK_FILL, borderRadius: 14 },
        createIcon('cart', 36, { isInverted: true }),
      ),
      createHeadline(values.title || t('tools.names.shoppingList'), 288, 36, {
        align: 'left',
        style: FLEXIBLE,
      }),
    );
    const rows = appendBlankRows(values).flatMap(([item, quantity = '']) => [
      createItemRow(
        CHECKBOX,
        item,
        'sans',
        createText(quantity, {
          size: 22,
          lineHeight: LINE_HEIGHT / 22,
          align: 'right',
          style: { maxWidth: 140, marginRight: 2 },
        }),
      ),
      createDashedRule(),
    ]);
    return [createViewBlock(createBox({}, header, ...rows))];
  },
});
