import { createTestApp, type TestApp } from '@/test/createTestApp';

import { startApp } from './startApp';
import { loadWordPlan, markWords } from './wordPlanSlice';

const QUERY = { bookId: 'cet4', dailyQuota: 5, date: '2027-03-01' };
const FIRST_TERMS = ['system', 'program', 'issue', 'political', 'guy'];

describe('word plan, after "system" and "issue" are marked as learned', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await createTestApp();
    await app.store.dispatch(
      markWords({ query: QUERY, terms: ['system', 'issue'], isLearned: true }),
    );
  });

  it('keeps the list and its marks after a restart', async () => {
    const store = await startApp(app.services);

    await store.dispatch(loadWordPlan(QUERY));

    expect(store.getState().wordPlan.plan).toMatchObject({
      terms: FIRST_TERMS,
      learnedTerms: ['system', 'issue'],
    });
  });

  it('starts the next day with the unlearned terms', async () => {
    const plan = await app.store.dispatch(loadWordPlan({ ...QUERY, date: '2027-03-02' })).unwrap();

    expect(plan.terms).toHaveLength(5);
    expect(plan.terms.slice(0, 3)).toEqual(['program', 'political', 'guy']);
  });

  it('unmarks a term in one book only', async () => {
    await app.store.dispatch(
      markWords({ query: { ...QUERY, bookId: 'cet6' }, terms: ['system'], isLearned: true }),
    );

    const plan = await app.store
      .dispatch(markWords({ query: QUERY, terms: ['system'], isLearned: false }))
      .unwrap();

    expect(plan).toMatchObject({
      learnedTerms: ['issue'],
      learnedCountByBookId: { cet4: 1, cet6: 1 },
    });
  });

  it('counts a term that is marked twice once', async () => {
    const plan = await app.store
      .dispatch(markWords({ query: QUERY, terms: ['system'], isLearned: true }))
      .unwrap();

    expect(plan.learnedCountByBookId).toEqual({ cet4: 2 });
  });
});
