import { buildGridPracticeStrip } from '@/stripBuilders/study/buildGridPracticeStrip';
import { buildKanaTable } from '@/stripBuilders/study/buildJapaneseStrips';
import { buildWordBlocks } from '@/stripBuilders/study/buildWordListStrip';
import { buildInlineProblemBlocks } from '@/stripBuilders/study/inlineProblems';
import { getKanaRows } from '@/study/japanese/kana';
import type { StripDocument } from '@/types/strip';

/** Output of the real builders from fixed examples, so that the tab loads no content file. */
export const THUMBNAIL_STRIPS = {
  arithmetic: {
    blocks: buildInlineProblemBlocks([
      { operation: 'addition', left: 36, right: 27, result: 63, unknownTerm: 'result' },
      { operation: 'subtraction', left: 81, right: 45, result: 36, unknownTerm: 'result' },
      { operation: 'multiplication', left: 7, right: 8, result: 56, unknownTerm: 'result' },
      { operation: 'division', left: 54, right: 9, result: 6, unknownTerm: 'result' },
      { operation: 'addition', left: 48, right: 15, result: 63, unknownTerm: 'result' },
      { operation: 'subtraction', left: 70, right: 26, result: 44, unknownTerm: 'result' },
    ]),
  },
  chinese: buildGridPracticeStrip(
    [
      { character: '春', pinyin: 'chūn', strokePaths: [] },
      { character: '风', pinyin: 'fēng', strokePaths: [] },
      { character: '雨', pinyin: 'yǔ', strokePaths: [] },
    ],
    {
      gridType: 'tian',
      copyCount: 3,
      tracingCount: 2,
      showsPinyin: false,
      showsStrokeOrder: false,
    },
  ),
  english: {
    blocks: buildWordBlocks([
      { term: 'apple', reading: 'ˈæpəl', meaning: 'n. 苹果' },
      { term: 'river', reading: 'ˈrɪvə', meaning: 'n. 河流' },
      { term: 'bright', reading: 'braɪt', meaning: 'adj. 明亮的' },
      { term: 'share', reading: 'ʃeə', meaning: 'v. 分享' },
    ]),
  },
  japanese: { blocks: [buildKanaTable(getKanaRows('basic', 'hiragana').slice(0, 4))] },
} satisfies Record<string, StripDocument>;
