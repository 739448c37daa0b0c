import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePdf } from '@/components/Pdf/usePdf';
import Screen from '@/components/Screen';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { colors, layout, radii } from '@/components/ui/theme';
import { useAppDispatch } from '@/hooks/redux';
import { useServices } from '@/hooks/useServices';
import { downloadPaper, type CachedPaper } from '@/redux/papersSlice';

import PaperActions from './PaperActions';

export default function PaperScreen({ paper }: { paper: CachedPaper }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { documents, fileStore } = useServices();
  const fileUri = fileStore.getUri(paper.path);
  const { renderer, rendererView, info, error } = usePdf(fileUri);
  const [pageNumber, setPageNumber] = useState(1);
  const [hasViewError, setHasViewError] = useState(false);

  if (hasViewError || error !== undefined) {
    return (
      <Screen title={t('papers.paperTitle')}>
        <EmptyState
          title={t('papers.failedTitle')}
          message={t('papers.failedMessage')}
          icon="file-alert-outline"
          tone="coral"
        >
          <Button
            label={t('papers.downloadAgain')}
            onPress={() => dispatch(downloadPaper({ paper })).unwrap()}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('papers.paperTitle')}
      isScrollable={false}
      footer={
        info ? (
          <PaperActions title={paper.title} renderer={renderer} info={info} />
        ) : (
          <Button label={t('common.loading')} isBusy onPress={() => undefined} />
        )
      }
    >
      {rendererView}
      <View style={[layout.fill, layout.screenContent]}>
        <View style={layout.row}>
          <AppText variant="heading" numberOfLines={2} style={layout.fill}>
            {paper.title}
          </AppText>
          <AppText variant="secondary" color={colors.backdropText}>
            {t('papers.position', { pageNumber, pageCount: paper.pages })}
          </AppText>
        </View>
        <View style={styles.viewer}>
          <documents.PdfView
            fileUri={fileUri}
            onPageChange={setPageNumber}
            onError={() => setHasViewError(true)}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewer: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
});
