import { countRows } from '@/raster/bitmap';
import { renderDocuments } from '@/raster/renderDocuments';
import { enqueuePrintJobs } from '@/redux/printQueueSlice';
import { selectPrinterDensity } from '@/redux/savedPrintersSlice';
import type { PrintRequest } from '@/types/strip';
import { MAX_JOB_ROW_COUNT } from '@/utils/stripGeometry';

import { useAppDispatch, useAppSelector } from './redux';
import { useOpenPreview } from './useOpenPreview';
import { useServices } from './useServices';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * `printNow` queues one copy without Print Preview, which opens only to confirm over 2,000 mm.
 * Return its promise to a `Button`: it stays pending long enough to block a double tap.
 */
export function usePrintNow() {
  const { raster } = useServices();
  const dispatch = useAppDispatch();
  const density = useAppSelector(selectPrinterDensity);
  const openPreview = useOpenPreview();

  async function printNow(request: PrintRequest): Promise<void> {
    const { title, sourceType, documents } = request;
    const bitmaps = await renderDocuments(raster, documents);
    if (countRows(bitmaps) > MAX_JOB_ROW_COUNT) {
      openPreview(request);
      return;
    }
    await dispatch(
      enqueuePrintJobs({ title, sourceType, bitmaps, density, copyCount: 1 }),
    ).unwrap();
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  }

  return { printNow };
}
