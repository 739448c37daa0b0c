import { GRADES } from '@/types/curriculum';

import { findWords, loadDictionary, loadWordBooks } from './content';
import { getDefaultBookId } from './wordPlan';

it('has a dictionary entry for every term of the nine books', () => {
  const dictionaryTerms = new Set(loadDictionary().map(({ term }) => term));

  const missingTermsByBook = loadWordBooks().map(({ terms }) =>
    terms.filter((term) => !dictionaryTerms.has(term)),
  );

  expect(missingTermsByBook).toEqual(Array.from({ length: 9 }, () => []));
});

it('has the default book of every grade', () => {
  expect(loadWordBooks().map(({ id }) => id)).toEqual(
    expect.arrayContaining(GRADES.map(getDefaultBookId)),
  );
});

it('finds words case-sensitively, in the requested order', () => {
  expect(findWords(['zoo', 'US', 'apple']).map(({ term }) => term)).toEqual(['zoo', 'US', 'apple']);
});
