import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useDraft } from '@/hooks/useDraft';
import { useOpenPreview } from '@/hooks/useOpenPreview';
import { isSlide } from '@/pdf/isSlide';
import { formatPageRange, listPageNumbers, parsePageRange } from '@/pdf/pageRange';
import type { PdfRenderer } from '@/pdf/PdfRenderer';
import type { PdfInfo } from '@/pdf/rendererProtocol';
import { buildPageStrip } from '@/stripBuilders/buildPageStrip';
import { DEFAULT_PAGE_SETTINGS, type PageSettings } from '@/types/page';
import type { StripDocument } from '@/types/strip';

const SLIDE_SETTINGS: PageSettings = { ...DEFAULT_PAGE_SETTINGS, layout: 'sideways' };

interface PdfPrintOptions {
  renderer: PdfRenderer;
  info: PdfInfo;
  title: string;
  sourceType: 'paper' | 'document';
  /** Null selects every page. */
  rangeText: string | null;
}

export type PdfPrint = ReturnType<typeof usePdfPrint>;

/** The page selection and layout of an open PDF, and the step that takes them to Print Preview. */
export function usePdfPrint({
  renderer,
  info,
  title,
  sourceType,
  rangeText: typedRange,
}: PdfPrintOptions) {
  const openPreview = useOpenPreview();
  const isFocused = useIsFocused();
  const { pageCount } = info;
  const rangeText = typedRange ?? formatPageRange(listPageNumbers(pageCount));
  const pageNumbers = useMemo(() => parsePageRange(rangeText, pageCount), [pageCount, rangeText]);

  const hasSlides = isSlide(info.aspectRatio);
  const { draft: settings, updateDraft: updateSettings } = useDraft(
    hasSlides ? 'slideLayout' : `${sourceType}Layout`,
    hasSlides ? SLIDE_SETTINGS : DEFAULT_PAGE_SETTINGS,
  );

  const [progress, setProgress] = useState<{ position: number; pageCount: number }>();
  const controllerRef = useRef<AbortController>(null);
  // Preview must not open over a screen that the user has moved to.
  useEffect(() => () => controllerRef.current?.abort(), [isFocused]);

  async function previewPages(selectedPageNumbers: number[]) {
    const controller = new AbortController();
    controllerRef.current = controller;
    controller.signal.addEventListener('abort', () => setProgress(undefined));
    try {
      const documents: StripDocument[] = [];
      for (const pageNumber of selectedPageNumbers) {
        setProgress({ position: documents.length + 1, pageCount: selectedPageNumbers.length });
        documents.push(buildPageStrip(await renderer.renderPage(pageNumber, 'print'), settings));
        if (controller.signal.aborted) return;
      }
      openPreview({ title, sourceType, documents });
    } finally {
      controller.abort();
    }
  }

  return {
    pageCount,
    rangeText,
    /** Null while `rangeText` is invalid. */
    pageNumbers,
    settings,
    updateSettings,
    progress,
    previewPages,
    cancelPreview: () => controllerRef.current?.abort(),
  };
}
