export type Inflection =
  | 'polite'
  | 'negative'
  | 'past'
  | 'teForm'
  | 'progressive'
  | 'desiderative'
  | 'volitional'
  | 'conditional'
  | 'imperative'
  | 'potential'
  | 'passive'
  | 'potentialOrPassive'
  | 'causative';

/** How a form conjugates further. A `terminal` form does not. */
export type WordClass = 'ichidan' | 'otherVerb' | 'adjective' | 'terminal';

export interface InflectionRule {
  inflectedSuffix: string;
  inflectedClass: WordClass;
  baseSuffix: string;
  baseClass: WordClass;
  /** Whether the suffix must be the whole word, as in します. */
  isWholeWord: boolean;
  inflections: Inflection[];
}

type Form = [suffix: string, inflections: Inflection[], wordClass?: WordClass];

/** The endings of one verb class: its dictionary form, and what precedes ない, ます, ば and う. */
type VerbEndings = [
  dictionary: string,
  negative: string,
  polite: string,
  conditional: string,
  volitional: string,
  te: string,
  past: string,
];

const ICHIDAN_ENDINGS: VerbEndings = ['る', '', '', 'れ', 'よ', 'て', 'た'];

const GODAN_ENDINGS: VerbEndings[] = [
  ['う', 'わ', 'い', 'え', 'お', 'って', 'った'],
  ['く', 'か', 'き', 'け', 'こ', 'いて', 'いた'],
  ['ぐ', 'が', 'ぎ', 'げ', 'ご', 'いで', 'いだ'],
  ['す', 'さ', 'し', 'せ', 'そ', 'して', 'した'],
  ['む', 'ま', 'み', 'め', 'も', 'んで', 'んだ'],
  ['ぶ', 'ば', 'び', 'べ', 'ぼ', 'んで', 'んだ'],
  ['ぬ', 'な', 'に', 'ね', 'の', 'んで', 'んだ'],
  ['つ', 'た', 'ち', 'て', 'と', 'って', 'った'],
  ['る', 'ら', 'り', 'れ', 'ろ', 'って', 'った'],
];

type IrregularVerb = [endings: VerbEndings, derivedForms: Form[]];

const SURU_VERB: IrregularVerb = [
  ['する', 'し', 'し', 'すれ', 'しよ', 'して', 'した'],
  [
    ['される', ['passive'], 'ichidan'],
    ['させる', ['causative'], 'ichidan'],
  ],
];

const IRREGULAR_VERBS: IrregularVerb[] = [
  SURU_VERB,
  [
    ['くる', 'こ', 'き', 'くれ', 'こよ', 'きて', 'きた'],
    [
      ['こられる', ['potentialOrPassive'], 'ichidan'],
      ['こさせる', ['causative'], 'ichidan'],
    ],
  ],
  [['行く', '行か', '行き', '行け', '行こ', '行って', '行った'], []],
  [['いく', 'いか', 'いき', 'いけ', 'いこ', 'いって', 'いった'], []],
];

const ADJECTIVE_FORMS: Form[] = [
  ['く', []],
  ['くて', ['teForm']],
  ['かった', ['past']],
  ['かったら', ['conditional']],
  ['ければ', ['conditional']],
  ['くない', ['negative'], 'adjective'],
  ['くありません', ['polite', 'negative']],
  ['くありませんでした', ['polite', 'negative', 'past']],
];

function listVerbForms([
  ,
  negative,
  polite,
  conditional,
  volitional,
  te,
  past,
]: VerbEndings): Form[] {
  return [
    [`${polite}ます`, ['polite']],
    [`${polite}ました`, ['polite', 'past']],
    [`${polite}ません`, ['polite', 'negative']],
    [`${polite}ませんでした`, ['polite', 'negative', 'past']],
    [`${polite}ましょう`, ['polite', 'volitional']],
    [`${polite}なさい`, ['imperative']],
    [`${polite}ながら`, ['progressive']],
    [`${polite}たい`, ['desiderative'], 'adjective'],
    [`${negative}ない`, ['negative'], 'adjective'],
    [`${negative}ないで`, ['negative', 'teForm']],
    [`${conditional}ば`, ['conditional']],
    [`${volitional}う`, ['volitional']],
    [te, ['teForm']],
    [`${te}いる`, ['progressive'], 'ichidan'],
    [`${te}る`, ['progressive'], 'ichidan'],
    [past, ['past']],
    [`${past}ら`, ['conditional']],
  ];
}

function createRules(baseSuffix: string, baseClass: WordClass, forms: Form[]): InflectionRule[] {
  return forms.map(([inflectedSuffix, inflections, inflectedClass = 'terminal']) => ({
    inflectedSuffix,
    inflectedClass,
    baseSuffix,
    baseClass,
    isWholeWord: false,
    inflections,
  }));
}

function createIrregularRules([endings, derivedForms]: IrregularVerb): InflectionRule[] {
  return createRules(endings[0], 'otherVerb', [...listVerbForms(endings), ...derivedForms]);
}

/** Returns every rule, irregular verbs first so that 行った resolves to 行く before 行う. */
export function listInflectionRules(): InflectionRule[] {
  const irregularRules = IRREGULAR_VERBS.flatMap(createIrregularRules).map((rule) => ({
    ...rule,
    isWholeWord: true,
  }));
  const ichidanRules = createRules('る', 'ichidan', [
    ...listVerbForms(ICHIDAN_ENDINGS),
    ['られる', ['potentialOrPassive'], 'ichidan'],
    ['させる', ['causative'], 'ichidan'],
  ]);
  const godanRules = GODAN_ENDINGS.flatMap((endings) => {
    const [dictionary, negative, , conditional] = endings;
    return createRules(dictionary, 'otherVerb', [
      ...listVerbForms(endings),
      [`${conditional}る`, ['potential'], 'ichidan'],
      [`${negative}れる`, ['passive'], 'ichidan'],
      [`${negative}せる`, ['causative'], 'ichidan'],
    ]);
  });
  const adjectiveRules = createRules('い', 'adjective', ADJECTIVE_FORMS);
  const suruCompoundRules = createIrregularRules(SURU_VERB);
  return [
    ...irregularRules,
    ...suruCompoundRules,
    ...adjectiveRules,
    ...godanRules,
    ...ichidanRules,
  ];
}
