import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import LiveStrip from '@/components/Strip/LiveStrip';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { PdfRenderer } from '@/pdf/PdfRenderer';
import { buildPageStrip } from '@/stripBuilders/buildPageStrip';
import type { PageSettings } from '@/types/page';

interface PageStripProps {
  renderer: PdfRenderer;
  pageNumber: number;
  settings: PageSettings;
}

/** One page as it will print. */
export default function PageStrip({ renderer, pageNumber, settings }: PageStripProps) {
  const { t } = useTranslation();
  const { value: document } = useAsyncValue(
    useCallback(
      async () => buildPageStrip(await renderer.renderPage(pageNumber, 'print'), settings),
      [pageNumber, renderer, settings],
    ),
  );

  return document && <LiveStrip document={document} emptyMessage={t('preview.blankPage')} />;
}
