import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';

import { FORMAT_TILES } from './FileCard';

const LISTED_FORMATS = ['pdf', 'docx', 'pptx'] as const;

export default function ChooseFileStep({ onChooseFile }: { onChooseFile: () => Promise<void> }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('documents.title')}
      footer={
        <Button
          label={t('documents.chooseFile')}
          icon="folder-open-outline"
          onPress={onChooseFile}
        />
      }
    >
      <EmptyState title={t('documents.empty.title')} message={t('documents.empty.message')} />
      <Card>
        {LISTED_FORMATS.map((format) => (
          <ListRow
            key={format}
            title={t(`documents.formats.${format}`)}
            subtitle={t(`documents.formatHints.${format}`)}
            {...FORMAT_TILES[format]}
          />
        ))}
      </Card>
    </Screen>
  );
}
