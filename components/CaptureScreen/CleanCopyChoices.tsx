import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MatchResults from '@/components/Match/MatchResults';
import RedInkChoice from '@/components/PageCleanup/RedInkChoice';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import HapticPressable from '@/components/ui/HapticPressable';
import Notice from '@/components/ui/Notice';
import SectionHeader from '@/components/ui/SectionHeader';
import SelectionMark from '@/components/ui/SelectionMark';
import { layout, MIN_TOUCH_SIZE } from '@/components/ui/theme';
import { hasBankQuestion } from '@/db/wrongQuestions';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import { chooseCaptureMatch, setCapturePageSettings } from '@/redux/captureSlice';
import type { Photo } from '@/types/photo';

interface CleanCopyChoicesProps {
  photo: Photo | null;
  onAdjust: () => void;
  onSearchTimeout: () => void;
}

/** The bank's matches, followed by the choice to keep the student's own photo or text. */
export default function CleanCopyChoices({
  photo,
  onAdjust,
  onSearchTimeout,
}: CleanCopyChoicesProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { database } = useServices();
  const { details, pageSettings, question } = useAppSelector((state) => state.capture);
  const { query, selectedMatch } = question;

  const { value: isAlreadySaved } = useAsyncValue(
    useCallback(
      async () => selectedMatch !== null && (await hasBankQuestion(database, selectedMatch.id)),
      [database, selectedMatch],
    ),
  );

  const hasQuery = query.q !== '';
  if (!photo && !hasQuery) return null;
  const photoDescription = t(
    pageSettings.removeRedInk
      ? 'capture.keepPhotoWithoutRedDescription'
      : 'capture.keepPhotoDescription',
  );

  return (
    <>
      {hasQuery && (
        <>
          <SectionHeader title={t('capture.matches')} />
          {isAlreadySaved && (
            <Notice icon="content-duplicate" message={t('capture.alreadySaved')} />
          )}
          <MatchResults
            query={{ ...query, grade: details.grade ?? undefined }}
            selectedMatch={selectedMatch}
            onSelect={(match) => dispatch(chooseCaptureMatch(match))}
            onTimeout={onSearchTimeout}
          />
        </>
      )}
      <Card isSelected={!selectedMatch}>
        <View style={layout.row}>
          <HapticPressable
            role="radio"
            aria-checked={!selectedMatch}
            onPress={() => dispatch(chooseCaptureMatch(null))}
            style={[layout.row, styles.choice]}
          >
            <SelectionMark isSelected={!selectedMatch} />
            <View style={layout.fill}>
              <AppText variant="heading">
                {t(photo ? 'capture.keepPhoto' : 'capture.keepText')}
              </AppText>
              <AppText variant="secondary">
                {photo ? photoDescription : t('capture.keepTextDescription')}
              </AppText>
            </View>
          </HapticPressable>
          {photo && !selectedMatch && (
            <Button label={t('capture.adjust')} variant="text" isCompact onPress={onAdjust} />
          )}
        </View>
        {photo && !selectedMatch && (
          <RedInkChoice
            photo={photo}
            settings={pageSettings}
            onChange={(settings) => dispatch(setCapturePageSettings(settings))}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
