import { AppError } from '@/utils/errors';

import type { RasterContext } from './rasterContext';

interface SkiaObject {
  dispose: () => void;
}

/** About one frame: the longest that rendering runs before it lets the UI update. */
const TIME_SLICE_MS = 16;

/** A context that lasts for one render. */
export interface RenderScope extends RasterContext {
  /** The context that outlives this render, and by which caches are keyed. */
  parent: RasterContext;
  /** Disposes `object` when the render ends. */
  trackObject: <T extends SkiaObject>(object: T) => T;
  /** Yields to the event loop if the time slice is used up. Rejects once the render is aborted. */
  yieldIfDue: () => Promise<void>;
}

export async function runInRenderScope<Result>(
  context: RasterContext,
  render: (scope: RenderScope) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const objects: SkiaObject[] = [];
  let sliceStartTime = Date.now();

  function trackObject<T extends SkiaObject>(object: T): T {
    objects.push(object);
    return object;
  }

  async function yieldIfDue(): Promise<void> {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
    if (signal?.aborted) throw new AppError('cancelled', 'Rendering was aborted by its signal');
  }

  try {
    return await render({ ...context, parent: context, trackObject, yieldIfDue });
  } finally {
    for (const object of objects) object.dispose();
  }
}
