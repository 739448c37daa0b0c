import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import TemplateThumbnail from '@/components/Template/TemplateThumbnail';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import IconButton from '@/components/ui/IconButton';
import { layout } from '@/components/ui/theme';
import type { SavedTemplate } from '@/db/schema';
import { useAppSelector } from '@/hooks/redux';

import ManageTemplateSheet from './ManageTemplateSheet';
import TemplateGrid from './TemplateGrid';

export default function SavedTemplateGrid({ onBrowse }: { onBrowse: () => void }) {
  const { t } = useTranslation();
  const templates = useAppSelector((state) => state.templates.items);
  const [managedTemplate, setManagedTemplate] = useState<SavedTemplate>();

  if (templates.length === 0) {
    return (
      <ScrollView contentContainerStyle={layout.screenContent}>
        <EmptyState
          icon="folder-star-outline"
          title={t('templates.emptyTitle')}
          message={t('templates.emptyMessage')}
        >
          <Button label={t('templates.browse')} onPress={onBrowse} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <>
      <TemplateGrid
        tiles={templates.map((template) => ({
          key: template.id,
          name: template.name,
          thumbnail: (
            <TemplateThumbnail
              kind={template.kind}
              values={template.fields}
              height={152}
              tone="coral"
            />
          ),
          onPress: () => router.navigate(`/tools/template/${template.id}`),
          action: (
            <IconButton
              icon="dots-vertical"
              label={t('templates.manage', { name: template.name })}
              onPress={() => setManagedTemplate(template)}
            />
          ),
        }))}
      />
      {managedTemplate && (
        <ManageTemplateSheet
          template={managedTemplate}
          onClose={() => setManagedTemplate(undefined)}
        />
      )}
    </>
  );
}
