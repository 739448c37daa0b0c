import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import LoadingState from '@/components/ui/LoadingState';
import { layout } from '@/components/ui/theme';
import { useStripBitmaps } from '@/hooks/useStripBitmaps';
import { renderStrip } from '@/raster/renderStrip';
import type { PrintRequest } from '@/types/strip';
import { getErrorMessage } from '@/utils/errors';
import { navigateBack } from '@/utils/navigation';

import DocumentPager from './DocumentPager';
import PrintControls from './PrintControls';
import StripList from './StripList';

export default function RequestPreview({ request }: { request: PrintRequest }) {
  const { t } = useTranslation();
  const { documents } = request;
  const [documentIndex, setDocumentIndex] = useState(0);
  const [progress, setProgress] = useState<number>();
  const renderWithProgress = useCallback<typeof renderStrip>((context, document, options) => {
    setProgress(undefined);
    return renderStrip(context, document, { ...options, onProgress: setProgress });
  }, []);
  const { value, error, isLoading, reloadValue } = useStripBitmaps(
    documents.at(documentIndex),
    renderWithProgress,
  );
  const bitmaps = isLoading ? [] : (value ?? []);
  const hasPrintControls = isLoading || bitmaps.length > 0 || documents.length > 1;

  function renderStatus() {
    if (isLoading) {
      return (
        <LoadingState
          message={t('preview.rendering')}
          progress={progress}
          onCancel={navigateBack}
        />
      );
    }
    if (error) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="coral"
          title={t('preview.failedTitle')}
          message={getErrorMessage(error)}
        >
          <Button label={t('common.retry')} variant="secondary" onPress={reloadValue} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon="file-outline"
        title={t('preview.emptyTitle')}
        message={t('preview.blankPage')}
      >
        <Button label={t('preview.goBack')} variant="secondary" onPress={navigateBack} />
      </EmptyState>
    );
  }

  return (
    <Screen
      title={t('preview.title')}
      isScrollable={false}
      footer={hasPrintControls && <PrintControls request={request} shownBitmaps={bitmaps} />}
    >
      {documents.length > 1 && (
        <DocumentPager index={documentIndex} count={documents.length} onChange={setDocumentIndex} />
      )}
      {bitmaps.length > 0 ? (
        <StripList bitmaps={bitmaps} title={request.title} />
      ) : (
        <ScrollView contentContainerStyle={layout.screenContent}>{renderStatus()}</ScrollView>
      )}
    </Screen>
  );
}
