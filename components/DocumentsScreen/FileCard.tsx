import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { useHasLargeText } from '@/components/ui/fontScale';
import IconTile from '@/components/ui/IconTile';
import { layout } from '@/components/ui/theme';
import type { PickedDocument } from '@/pdf/pickDocument';

const WORD_TILE = { icon: 'file-word-outline', tone: 'blue' } as const;
const POWERPOINT_TILE = { icon: 'file-powerpoint-outline', tone: 'amber' } as const;
export const FORMAT_TILES = {
  pdf: { icon: 'file-pdf-box', tone: 'coral' },
  doc: WORD_TILE,
  docx: WORD_TILE,
  ppt: POWERPOINT_TILE,
  pptx: POWERPOINT_TILE,
} as const;

interface FileCardProps {
  file: Pick<PickedDocument, 'name' | 'format'>;
  pageCount?: number;
  /** The file's actions. */
  children?: ReactNode;
}

export default function FileCard({ file, pageCount, children }: FileCardProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Card style={layout.row}>
      {!hasLargeText && <IconTile {...FORMAT_TILES[file.format]} />}
      <View style={layout.fill}>
        <AppText variant="heading" numberOfLines={2}>
          {file.name}
        </AppText>
        <AppText variant="secondary">
          {t(`documents.formats.${file.format}`)}
          {pageCount !== undefined && ` · ${t('documents.pageCount', { count: pageCount })}`}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
