import type { QuestionMatch, SearchQuery } from '@/api/bankApi';
import { AppError } from '@/utils/errors';

import { createAppThunk } from './createAppThunk';

export const SEARCH_TIMEOUT_MS = 8000;

/** Rejects with the code `timeout` after `SEARCH_TIMEOUT_MS`; a later response is discarded. */
export const searchQuestions = createAppThunk<QuestionMatch[], SearchQuery>(
  'bank/searchQuestions',
  async (query, { extra: { bankApi, system }, signal }) => {
    if (!(await system.isOnline())) throw new AppError('offline', 'The phone has no connection');

    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), SEARCH_TIMEOUT_MS);
    signal.addEventListener('abort', () => controller.abort());
    try {
      return await bankApi.searchQuestions(query, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted || signal.aborted) throw error;
      throw new AppError('timeout', `Search exceeded its timeout of ${SEARCH_TIMEOUT_MS} ms`);
    } finally {
      clearTimeout(timeout);
    }
  },
);
