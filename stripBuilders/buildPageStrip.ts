import type { PageSettings } from '@/types/page';
import type { StripDocument } from '@/types/strip';

/** Builds the strip of one cleaned-up photo or document page. */
export function buildPageStrip(uri: string, pageSettings: PageSettings): StripDocument {
  return { blocks: [{ type: 'image', binarizationMode: 'page', uri, pageSettings }] };
}
