import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import LiveStrip from '@/components/Strip/LiveStrip';
import PreviewFooter from '@/components/Study/PreviewFooter';
import type { SectionProps } from '@/components/Study/SectionedScreen';
import Card from '@/components/ui/Card';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { layout } from '@/components/ui/theme';
import { useDraft } from '@/hooks/useDraft';
import { buildKanaStrip } from '@/stripBuilders/study/buildJapaneseStrips';
import {
  getKanaRows,
  KANA_GROUPS,
  KANA_SCRIPTS,
  type KanaGroup,
  type KanaScript,
} from '@/study/japanese/kana';

import KanaChart from './KanaChart';

const GROUP_CHOICES = ['all', ...KANA_GROUPS] as const;

const INITIAL_DRAFT: { script: KanaScript; group: KanaGroup | 'all' } = {
  script: 'both',
  group: 'all',
};

export default function KanaSection({ title, sectionControl }: SectionProps) {
  const { t } = useTranslation();
  const { draft, updateDraft } = useDraft('kana', INITIAL_DRAFT);
  const groups = draft.group === 'all' ? KANA_GROUPS : [draft.group];
  const charts = groups.map((group) => getKanaRows(group, draft.script));
  const document = buildKanaStrip(charts, { title: t('japanese.kanaChart') });

  return (
    <Screen
      title={title}
      footer={
        <PreviewFooter title={t('japanese.kanaChart')} sourceType="japanese" document={document} />
      }
    >
      {sectionControl}
      <Card style={layout.column}>
        <SegmentedControl
          label={t('japanese.script')}
          options={KANA_SCRIPTS.map((value) => ({ value, label: t(`japanese.scripts.${value}`) }))}
          value={draft.script}
          onChange={(script) => updateDraft({ script })}
        />
        <SegmentedControl
          label={t('japanese.kanaGroup')}
          options={GROUP_CHOICES.map((value) => ({
            value,
            label: t(`japanese.kanaGroups.${value}`),
          }))}
          value={draft.group}
          onChange={(group) => updateDraft({ group })}
        />
      </Card>
      {charts.map((rows, index) => (
        <KanaChart key={groups[index]} rows={rows} />
      ))}
      <LiveStrip document={document} />
    </Screen>
  );
}
