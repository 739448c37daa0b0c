import { format } from 'date-fns/format';

import { loadPhrases, PHRASE_CATEGORIES } from './content';
import { getCategoryPhrases, getDailyPhrases } from './phrases';

it('returns the same daily phrases for the same date', () => {
  expect(getDailyPhrases('2027-03-01')).toEqual(getDailyPhrases('2027-03-01'));
});

it('uses every phrase once in 60 consecutive days', () => {
  const dates = Array.from({ length: 60 }, (_, index) =>
    format(new Date(2027, 1, index + 1), 'yyyy-MM-dd'),
  );

  const terms = dates.flatMap(getDailyPhrases).map(({ term }) => term);

  expect(terms.sort()).toEqual(
    loadPhrases()
      .map(({ ja }) => ja)
      .sort(),
  );
});

it('lists every phrase under a category', () => {
  expect(PHRASE_CATEGORIES.flatMap(getCategoryPhrases)).toHaveLength(loadPhrases().length);
});
