import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PageLayoutControl from '@/components/PageLayoutControl';
import LiveStrip from '@/components/Strip/LiveStrip';
import BottomSheet from '@/components/ui/BottomSheet';
import Button from '@/components/ui/Button';
import ListRow from '@/components/ui/ListRow';
import { layout } from '@/components/ui/theme';
import { buildWebPageStrip } from '@/stripBuilders/buildWebPageStrip';

import { useWebPageDraft } from './useWebPageDraft';

/** Counts the collected captures, and opens a sheet with their strip. */
export default function CapturesRow() {
  const { t } = useTranslation();
  const { draft, captureUris, updateDraft, truncateCaptures } = useWebPageDraft();
  const [isOpen, setIsOpen] = useState(false);
  const { pageSettings } = draft;
  const title = t('webPage.captures', { captureCount: captureUris.length });
  const actionProps = { variant: 'secondary', isCompact: true, style: layout.fill } as const;

  return (
    <>
      <ListRow
        icon="image-multiple-outline"
        title={title}
        subtitle={t('webPage.capturesHint')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={title} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <View style={layout.row}>
          <Button
            {...actionProps}
            label={t('webPage.removeLast')}
            onPress={() => truncateCaptures(captureUris.length - 1)}
          />
          <Button
            {...actionProps}
            label={t('webPage.removeAll')}
            onPress={() => truncateCaptures(0)}
          />
        </View>
        <PageLayoutControl
          settings={pageSettings}
          onChange={(changes) => updateDraft({ pageSettings: { ...pageSettings, ...changes } })}
        />
        <LiveStrip document={buildWebPageStrip(captureUris, pageSettings)} />
      </BottomSheet>
    </>
  );
}
