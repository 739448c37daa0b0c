import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Screen from '@/components/Screen';
import LiveStrip from '@/components/Strip/LiveStrip';
import ContentCredit from '@/components/Study/ContentCredit';
import PreviewFooter from '@/components/Study/PreviewFooter';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useDraft } from '@/hooks/useDraft';
import { buildClassicalTextStrip } from '@/stripBuilders/study/buildClassicalTextStrip';
import { loadClassicalTexts } from '@/study/chinese/content';
import { RECITATION_MODES, type RecitationMode } from '@/study/chinese/recitation';

const INITIAL_DRAFT: { mode: RecitationMode } = { mode: 'whole' };

export default function ClassicalTextScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { draft, updateDraft } = useDraft('recitation', INITIAL_DRAFT);
  const text = loadClassicalTexts().find((candidate) => candidate.id === id);
  if (!text) return <Redirect href="/study/chinese" />;

  const document = buildClassicalTextStrip(text, draft.mode);
  return (
    <Screen
      title={t(`chinese.textKinds.${text.kind}`)}
      footer={<PreviewFooter title={text.title} sourceType="chinese" document={document} />}
    >
      <Card>
        <SegmentedControl
          label={t('study.printFormat')}
          options={RECITATION_MODES.map((value) => ({
            value,
            label: t(`chinese.recitationModes.${value}`),
          }))}
          value={draft.mode}
          onChange={(mode) => updateDraft({ mode })}
        />
        <AppText variant="secondary">{t(`chinese.recitationHints.${draft.mode}`)}</AppText>
      </Card>
      <View accessible aria-label={[text.title, ...text.paragraphs].join('\n')}>
        <LiveStrip document={document} />
      </View>
      <ContentCredit text={t('chinese.textCredit')} />
    </Screen>
  );
}
