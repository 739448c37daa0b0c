import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import TemplateThumbnail from '@/components/Template/TemplateThumbnail';
import type { Tone } from '@/components/ui/theme';
import { useAppDispatch } from '@/hooks/redux';
import { patchDraft } from '@/redux/draftsSlice';
import { getTemplateDraftKey } from '@/redux/templatesSlice';
import { listDesigns } from '@/templates/definitions';
import type { GalleryKind, OptionName } from '@/types/template';

import TemplateGrid from './TemplateGrid';

const THUMBNAIL_STYLES: Record<GalleryKind, { height: number; tone: Tone }> = {
  label: { height: 96, tone: 'green' },
  sticky: { height: 124, tone: 'amber' },
  todo: { height: 136, tone: 'blue' },
  card: { height: 152, tone: 'violet' },
};

export default function DesignGrid({ kind }: { kind: GalleryKind }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function openDesign(design: OptionName) {
    dispatch(patchDraft({ key: getTemplateDraftKey(kind), changes: { design } }));
    router.navigate(`/tools/template/${kind}`);
  }

  return (
    <TemplateGrid
      tiles={listDesigns(kind).map((design) => ({
        key: design,
        name: t(`templates.options.${design}`),
        thumbnail: <TemplateThumbnail kind={kind} design={design} {...THUMBNAIL_STYLES[kind]} />,
        onPress: () => openDesign(design),
      }))}
    />
  );
}
