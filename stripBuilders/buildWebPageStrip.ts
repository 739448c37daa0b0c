import type { PageSettings } from '@/types/page';
import type { SpacerBlock, StripDocument } from '@/types/strip';

import { buildPageStrip } from './buildPageStrip';

const CAPTURE_GAP: SpacerBlock = { type: 'spacer', height: 12 };

/** Stacks the captures of a web page on one strip. */
export function buildWebPageStrip(captureUris: string[], settings: PageSettings): StripDocument {
  return {
    blocks: captureUris
      .flatMap((uri) => [CAPTURE_GAP, ...buildPageStrip(uri, settings).blocks])
      .slice(1),
  };
}
