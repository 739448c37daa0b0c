import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import ConfirmSheet from '@/components/ui/ConfirmSheet';
import ListRow from '@/components/ui/ListRow';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { clearPaperCache, selectCachedPapers } from '@/redux/papersSlice';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The Settings row that shows the size of the paper cache and clears it. */
export default function PaperCacheRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const cachedPapers = useAppSelector(selectCachedPapers);
  const [isConfirming, setIsConfirming] = useState(false);
  const count = cachedPapers.length;
  const byteCount = cachedPapers.reduce((sum, paper) => sum + paper.byteCount, 0);
  const megabytes = Math.max(0.1, byteCount / BYTES_PER_MEGABYTE).toFixed(1);

  return (
    <>
      <ListRow
        title={t('papers.cache.title')}
        subtitle={
          count > 0 ? t('papers.cache.summary', { count, megabytes }) : t('papers.cache.empty')
        }
        icon="file-document-multiple-outline"
        tone="blue"
        accessory={
          count > 0 && (
            <Button
              label={t('common.clear')}
              accessibilityLabel={t('papers.cache.clearLabel')}
              variant="dangerText"
              isCompact
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmSheet
        title={t('papers.cache.clearTitle')}
        message={t('papers.cache.clearMessage')}
        confirmLabel={t('common.clear')}
        isVisible={isConfirming}
        onConfirm={() => dispatch(clearPaperCache()).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
