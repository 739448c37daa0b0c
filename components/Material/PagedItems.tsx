import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';

const PAGE_SIZE = 24;

interface PagedItemsProps<Item> {
  items: Item[];
  renderItems: (visibleItems: Item[]) => ReactNode;
}

/** Renders a page at a time, for content of a sheet, which cannot hold a virtualized list. */
export default function PagedItems<Item>({ items, renderItems }: PagedItemsProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {renderItems(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button
          label={t('materials.showMore')}
          variant="secondary"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
