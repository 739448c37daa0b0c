import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/hooks/useServices';
import { PdfRenderer } from '@/pdf/PdfRenderer';

/**
 * Opens a PDF for the lifetime of the component, which must be keyed by the file. `rendererView`
 * is invisible, and must stay mounted for `renderer` to respond.
 */
export function usePdf(fileUri: string) {
  const { documents, fileStore } = useServices();
  const [viewKey, setViewKey] = useState(0);
  const renderer = useMemo(
    () => new PdfRenderer(fileStore, () => setViewKey((key) => key + 1)),
    [fileStore],
  );
  useEffect(() => () => void renderer.closeRenderer(), [renderer]);

  const {
    value: info,
    error,
    reloadValue,
  } = useAsyncValue(useCallback(() => renderer.getInfo(), [renderer]));

  const rendererView = (
    <View aria-hidden style={styles.hiddenView}>
      <documents.PdfRendererView
        key={viewKey}
        fileUri={fileUri}
        onLoad={renderer.handleLoad}
        onMessage={renderer.handleMessage}
        onTermination={renderer.handleTermination}
      />
    </View>
  );

  return { renderer, rendererView, info, error, reloadPdf: reloadValue };
}

const styles = StyleSheet.create({
  // Not `display: 'none'`: iOS creates the WKWebView only for a view that is in a window.
  hiddenView: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
