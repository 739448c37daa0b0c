import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import { layout } from '@/components/ui/theme';
import { useOpenPreview } from '@/hooks/useOpenPreview';
import type { PrintRequest, StripDocument } from '@/types/strip';

interface PreviewFooterProps extends Pick<PrintRequest, 'title' | 'sourceType'> {
  /** `null` disables the button. */
  document: StripDocument | null;
  /** A secondary control at the left. */
  children?: ReactNode;
}

export default function PreviewFooter({ document, children, ...request }: PreviewFooterProps) {
  const { t } = useTranslation();
  const openPreview = useOpenPreview();

  function handlePress() {
    if (document) openPreview({ ...request, documents: [document] });
  }

  return (
    <View style={layout.row}>
      {children}
      <Button
        label={t('common.preview')}
        icon="printer-eye"
        isDisabled={!document}
        onPress={handlePress}
        style={layout.fill}
      />
    </View>
  );
}
