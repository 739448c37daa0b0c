import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import PageLayoutControl from '@/components/PageLayoutControl';
import LiveStrip from '@/components/Strip/LiveStrip';
import Card from '@/components/ui/Card';
import ListRow from '@/components/ui/ListRow';
import SwitchRow from '@/components/ui/SwitchRow';
import { buildPageStrip } from '@/stripBuilders/buildPageStrip';

import EraserModal from './EraserModal';
import RedInkChoice from './RedInkChoice';
import type { PageEditorProps } from './types';

/** The strip of a whole page scrolls within this share of the window, above the controls. */
const MAX_STRIP_HEIGHT_FRACTION = 0.38;

/** The live strip of a photographed page, with its layout, ink switches and eraser. */
export default function PageCleanupEditor(props: PageEditorProps) {
  const { photo, settings, onChange } = props;
  const { t } = useTranslation();
  const maxHeight = MAX_STRIP_HEIGHT_FRACTION * useWindowDimensions().height;
  const [isEraserOpen, setIsEraserOpen] = useState(false);
  const strokeCount = settings.eraserStrokes.length;

  return (
    <>
      <ScrollView nestedScrollEnabled style={[styles.strip, { maxHeight }]}>
        <LiveStrip
          document={buildPageStrip(photo.uri, settings)}
          emptyMessage={t('pageCleanup.blankPage')}
        />
      </ScrollView>
      <Card>
        <PageLayoutControl
          settings={settings}
          onChange={(changes) => onChange({ ...settings, ...changes })}
        />
      </Card>
      <Card>
        <RedInkChoice {...props} />
        <SwitchRow
          label={t('pageCleanup.removeBlue')}
          description={t('pageCleanup.removeBlueDescription')}
          value={settings.removeBlueInk}
          onChange={(removeBlueInk) => onChange({ ...settings, removeBlueInk })}
        />
        <ListRow
          icon="eraser"
          title={t('pageCleanup.eraser.title')}
          subtitle={
            strokeCount > 0
              ? t('pageCleanup.eraser.strokeCount', { strokeCount })
              : t('pageCleanup.eraser.description')
          }
          onPress={() => setIsEraserOpen(true)}
        />
      </Card>
      <EraserModal {...props} isVisible={isEraserOpen} onClose={() => setIsEraserOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
});
