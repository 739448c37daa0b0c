import type { Database } from '../db/database.js';
import type { Subject } from '../subjects.js';
import { findCandidates } from './findCandidates.js';
import { normalizeText } from './normalizeText.js';
import { rankCandidates, type ScoredCandidate } from './rankCandidates.js';
import { extractTerms } from './terms.js';

const MAX_TEXT_LENGTH = 1000;

export interface SearchRequest {
  text: string;
  subject?: Subject;
  grade?: number;
}

/** Retrieves candidates from the inverted index, then ranks them by aligning their stems. */
export async function searchQuestions(
  database: Database,
  request: SearchRequest,
): Promise<ScoredCandidate[]> {
  const text = request.text.slice(0, MAX_TEXT_LENGTH);
  if (!/[\p{L}\p{N}]/u.test(text)) return [];

  const terms = extractTerms(normalizeText(text));
  const candidates = await findCandidates(database, terms, request.subject);
  return rankCandidates(candidates, text, request.grade);
}
