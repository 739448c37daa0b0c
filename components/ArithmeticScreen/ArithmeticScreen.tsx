import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import LiveStrip from '@/components/Strip/LiveStrip';
import PreviewFooter from '@/components/Study/PreviewFooter';
import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import { useDrill } from '@/hooks/useDrill';
import { createRandomSeed } from '@/study/random';

import DrillForm from './DrillForm';

export default function ArithmeticScreen() {
  const { t } = useTranslation();
  const { settings, updateSettings, resetSettings, createSheet } = useDrill();
  const [seed, setSeed] = useState(createRandomSeed);
  const { document, errorMessage } = createSheet(seed);

  const footer = (
    <>
      {errorMessage !== undefined && (
        <Notice
          message={errorMessage}
          action={{ label: t('arithmetic.reset'), onPress: resetSettings }}
        />
      )}
      <PreviewFooter title={t('arithmetic.title')} sourceType="drill" document={document}>
        <Button
          label={t('arithmetic.newSheet')}
          icon="refresh"
          variant="secondary"
          isDisabled={!document}
          onPress={() => setSeed(createRandomSeed())}
        />
      </PreviewFooter>
    </>
  );

  return (
    <Screen title={t('arithmetic.title')} footer={footer}>
      <DrillForm settings={settings} onChange={updateSettings} />
      {document && <LiveStrip document={document} />}
    </Screen>
  );
}
