const CC_BY_SA = 'CC BY-SA 4.0 · creativecommons.org/licenses/by-sa/4.0';
const OPEN_FONT_LICENSE = 'SIL Open Font License 1.1';

/** Each credit is a work and its licence. Names are not translated. */
export const CREDIT_GROUPS = [
  {
    name: 'content',
    credits: [
      ['ECDICT, Britfone, ipa-dict, word-dance', 'MIT'],
      ['CC-CEDICT (MDBG)', CC_BY_SA],
      ['pinyin-pro, THUOCL', 'MIT'],
      ['JMdict/EDICT (EDRDG)', CC_BY_SA],
      ['JLPT (Jonathan Waller, stephenmk/yomitan-jlpt-vocab)', CC_BY_SA],
      ['hanzi-writer-data (Make Me a Hanzi, Arphic Technology)', 'Arphic Public License'],
    ],
  },
  {
    name: 'questions',
    credits: [
      [
        'CMATH (Tianwen Wei, Jian Luan, Wei Liu, Shuang Dong, Bin Wang; Xiaomi)',
        'github.com/XiaoMi/cmath · CC BY 4.0 · creativecommons.org/licenses/by/4.0',
      ],
      ['TAL-SCQ5K (TAL Education Group)', 'MIT'],
      [
        'GAOKAO-Bench (Xiaotian Zhang, Chunyang Li, Yi Zong, Zhengyu Ying, Liang He, Xipeng Qiu)',
        'Apache-2.0',
      ],
      ['GSM8K (© 2021 OpenAI)', 'MIT'],
    ],
  },
  {
    name: 'fonts',
    credits: [
      ['Noto Sans, Sans SC, Serif SC, Math, Symbols 2, Emoji', OPEN_FONT_LICENSE],
      ['LXGW WenKai', OPEN_FONT_LICENSE],
      ['Kose Font', OPEN_FONT_LICENSE],
      ['Material Design Icons (Pictogrammers)', 'Apache-2.0'],
    ],
  },
  {
    name: 'software',
    credits: [
      [
        'React Native, Expo, Redux Toolkit, axios, i18next, date-fns, WanaKana, JsBarcode, uqr',
        'MIT',
      ],
      ['MathJax, PDF.js, Drizzle ORM', 'Apache-2.0'],
      ['Skia', 'BSD-3-Clause'],
      ['ML Kit (Google)', 'developers.google.com/ml-kit/terms'],
    ],
  },
] as const;
