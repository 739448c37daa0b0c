import { getDailyTerms } from './wordPlan';

const BOOK_TERMS = ['a', 'b', 'c', 'd', 'e'];
const YESTERDAY = '2027-02-28';
const TODAY = '2027-03-01';
const TOMORROW = '2027-03-02';

function getTerms(learnedDates: Record<string, string>, dailyQuota = 3): string[] {
  return getDailyTerms(BOOK_TERMS, new Map(Object.entries(learnedDates)), dailyQuota, TODAY);
}

describe('getDailyTerms', () => {
  it('starts with the first dailyQuota terms', () => {
    expect(getTerms({})).toEqual(['a', 'b', 'c']);
  });

  it('does not change when terms are learned today', () => {
    expect(getTerms({ a: TODAY, c: TODAY })).toEqual(['a', 'b', 'c']);
  });

  it('carries unlearned terms over within dailyQuota', () => {
    expect(getTerms({ a: YESTERDAY, c: YESTERDAY })).toEqual(['b', 'd', 'e']);
  });

  it('keeps terms learned today when dailyQuota is lowered', () => {
    expect(getTerms({ c: TODAY }, 1)).toEqual(['a', 'c']);
  });

  it('does not change when a time zone change moves the date back', () => {
    expect(getTerms({ a: TOMORROW })).toEqual(['a', 'b', 'c']);
  });

  it('is empty for a finished book', () => {
    expect(getTerms(Object.fromEntries(BOOK_TERMS.map((term) => [term, YESTERDAY])))).toEqual([]);
  });
});
