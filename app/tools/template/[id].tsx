import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Screen from '@/components/Screen';
import TemplateEditorScreen from '@/components/TemplateEditorScreen/TemplateEditorScreen';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import { useAppSelector } from '@/hooks/redux';
import { TEMPLATE_KINDS } from '@/templates/definitions';

/** `id` is a template kind or the id of a saved template. */
export default function TemplateRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const savedTemplate = useAppSelector((state) =>
    state.templates.items.find((item) => item.id === id),
  );
  const kind = savedTemplate?.kind ?? TEMPLATE_KINDS.find((candidate) => candidate === id);

  if (kind) return <TemplateEditorScreen key={id} kind={kind} savedTemplate={savedTemplate} />;
  return (
    <Screen title={t('templates.galleryTitle')}>
      <EmptyState
        icon="tag-off-outline"
        title={t('templates.notFoundTitle')}
        message={t('templates.notFoundMessage')}
      >
        <Button label={t('templates.browse')} onPress={() => router.replace('/tools/templates')} />
      </EmptyState>
    </Screen>
  );
}
