import type { TFunction } from 'i18next';

import { formatGlossaryLine, type GlossaryLine } from '@/study/japanese/glossaryLines';
import type { TranslationSegment } from '@/study/japanese/translateText';

const MAX_ENTRY_COUNT = 4;

/** A single word gets one line per entry. In a sentence, further entries are only named. */
export function formatTranslation(segments: TranslationSegment[], t: TFunction): GlossaryLine[] {
  return segments.flatMap(({ source, match }): GlossaryLine[] => {
    if (!match) {
      return [
        {
          note: '',
          term: source,
          kana: '',
          romaji: '',
          meaning: t('japanese.unmatched'),
          isUnmatched: true,
        },
      ];
    }
    const inflectionNames = match.inflections.map((inflection) =>
      t(`japanese.inflections.${inflection}`),
    );
    const note = [source, ...inflectionNames].join(' · ');
    const lines = match.entries
      .slice(0, MAX_ENTRY_COUNT)
      .map((entry) => formatGlossaryLine(entry, ['zh', 'en'], note === entry.term ? '' : note));
    if (segments.length === 1) return lines;

    const [firstLine] = lines;
    const terms = [...new Set(lines.map(({ term }) => term))].slice(1).join('、');
    if (terms === '') return [firstLine];
    return [
      { ...firstLine, meaning: `${firstLine.meaning}\n${t('japanese.alternatives', { terms })}` },
    ];
  });
}
