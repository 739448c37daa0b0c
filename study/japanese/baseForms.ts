import {
  listInflectionRules,
  type Inflection,
  type InflectionRule,
  type WordClass,
} from './inflectionRules';

/** A possible dictionary form of a word. Only a glossary lookup shows whether it exists. */
export interface BaseForm {
  text: string;
  inflections: Inflection[];
}

const rulesByLastCharacter = new Map<string, InflectionRule[]>();
for (const rule of listInflectionRules()) {
  const lastCharacter = rule.inflectedSuffix.slice(-1);
  rulesByLastCharacter.set(lastCharacter, [
    ...(rulesByLastCharacter.get(lastCharacter) ?? []),
    rule,
  ]);
}

/** Undoes chains of verb and adjective endings, shortest chain first. */
export function listJapaneseBaseForms(word: string): BaseForm[] {
  const forms: (BaseForm & { wordClass?: WordClass })[] = [{ text: word, inflections: [] }];
  // Breadth-first search: the loop also visits the forms that it appends.
  for (const { text, inflections, wordClass } of forms) {
    for (const rule of rulesByLastCharacter.get(text.slice(-1)) ?? []) {
      if (wordClass && wordClass !== rule.inflectedClass) continue;
      if (!text.endsWith(rule.inflectedSuffix)) continue;
      const stem = text.slice(0, -rule.inflectedSuffix.length);
      if (rule.isWholeWord !== (stem === '')) continue;
      forms.push({
        text: stem + rule.baseSuffix,
        inflections: [...rule.inflections, ...inflections],
        wordClass: rule.baseClass,
      });
    }
  }
  return forms.slice(1);
}

const ENGLISH_SUFFIX_RULES: [pattern: RegExp, replacement: string][] = [
  [/'(s|m|re|ve|ll|d)$/, ''],
  [/s$/, ''],
  [/(s|x|z|ch|sh|o)es$/, '$1'],
  [/i(es|ed|er|est)$/, 'y'],
  [/(..)(ed|ing|er|est)$/, '$1e'],
  [/(..)(ed|ing|er|est)$/, '$1'],
  [/(.)\1(ed|ing|er|est)$/, '$1'],
];

const IRREGULAR_ENGLISH_FORMS = new Map(
  Object.entries({
    ate: 'eat',
    bought: 'buy',
    came: 'come',
    children: 'child',
    did: 'do',
    drank: 'drink',
    forgot: 'forget',
    gave: 'give',
    had: 'have',
    has: 'have',
    made: 'make',
    met: 'meet',
    ran: 'run',
    said: 'say',
    slept: 'sleep',
    spoke: 'speak',
    took: 'take',
    went: 'go',
    wrote: 'write',
  }),
);

export function listEnglishBaseForms(word: string): string[] {
  const irregularBase = IRREGULAR_ENGLISH_FORMS.get(word);
  if (irregularBase) return [irregularBase];
  return ENGLISH_SUFFIX_RULES.filter(([pattern]) => pattern.test(word)).map(
    ([pattern, replacement]) => word.replace(pattern, replacement),
  );
}
