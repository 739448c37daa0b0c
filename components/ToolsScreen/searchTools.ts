import en from '@/locales/en/tools';
import zhHans from '@/locales/zh-Hans/tools';

import { TOOLS, type Tool } from './toolCatalog';

function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replaceAll('-', '');
}

function getSearchText({ id }: Tool, table: 'names' | 'keywords'): string {
  return normalizeText(`${en[table][id]} ${zhHans[table][id]}`);
}

/** Returns the tools that match every word of `query` in either language, name matches first. */
export function searchTools(query: string): Tool[] {
  // Without its plural ending, "labels" is a substring of "label" too.
  const terms = normalizeText(query)
    .split(/\s+/)
    .map((term) => term.replace(/(\w{3})s$/, '$1'));
  const containsTerms = (text: string) => terms.every((term) => text.includes(term));
  const getName = (tool: Tool) => getSearchText(tool, 'names').replaceAll(' ', '');

  const nameMatches = TOOLS.filter((tool) => containsTerms(getName(tool)));
  const allMatches = TOOLS.filter((tool) =>
    containsTerms(`${getName(tool)} ${getSearchText(tool, 'keywords')}`),
  );
  return [...new Set([...nameMatches, ...allMatches])];
}
