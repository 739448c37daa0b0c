import { beforeEach, describe, expect, it } from 'vitest';
import { setUpDatabase } from '../../test/harness.js';
import { buildQuestion } from '../../test/questionFixtures.js';
import { questions, searchPostings } from '../db/schema/questions.js';
import { searchQuestions } from '../search/searchQuestions.js';
import type { Subject } from '../subjects.js';
import { importQuestions } from './importQuestions.js';

const { database } = setUpDatabase();

beforeEach(async () => {
  await database.delete(questions);
  await database.delete(searchPostings);
});

async function findIds(text: string, subject?: Subject): Promise<string[]> {
  return (await searchQuestions(database, { text, subject })).map((match) => match.id);
}

describe('importQuestions', () => {
  it('counts new and updated questions, and leaves unchanged ones alone', async () => {
    await importQuestions(database, [buildQuestion({ id: 'a' }), buildQuestion({ id: 'b' })]);

    const summary = await importQuestions(database, [
      buildQuestion({ id: 'a' }),
      buildQuestion({ id: 'b', answer: '24 cm²' }),
      buildQuestion({ id: 'c' }),
    ]);

    expect(summary).toEqual({ questionCount: 3, insertedCount: 1, updatedCount: 1 });
  });

  it('indexes the new stem of an updated question in place of the old one', async () => {
    await importQuestions(database, [buildQuestion({ stem: 'pentagon' })]);

    await importQuestions(database, [buildQuestion({ stem: 'hexagon' })]);

    expect([await findIds('pentagon'), await findIds('hexagon')]).toEqual([[], ['q1']]);
  });

  it('moves an updated question to its new subject', async () => {
    await importQuestions(database, [buildQuestion({ stem: 'velocity', subject: 'math' })]);

    await importQuestions(database, [buildQuestion({ stem: 'velocity', subject: 'physics' })]);

    expect(await findIds('velocity', 'math')).toEqual([]);
    expect(await findIds('velocity', 'physics')).toEqual(['q1']);
  });

  it('imports nothing when reading fails after several batches', async () => {
    function* generateQuestions() {
      for (let index = 0; index < 300; index++) {
        yield buildQuestion({ id: `q${index}`, analysis: 'x'.repeat(10_000) });
      }
      throw new Error('invalid row');
    }

    await expect(importQuestions(database, generateQuestions())).rejects.toThrow('invalid row');
    expect(await database.$count(questions)).toBe(0);
  });

  it('stores an exactly repeated row once', async () => {
    await importQuestions(database, [buildQuestion(), buildQuestion(), buildQuestion()]);

    expect(await database.$count(questions)).toBe(1);
  });

  it('names both lines when one id has different values', async () => {
    const rows = [
      buildQuestion({ location: 'a.csv, line 2' }),
      buildQuestion({ location: 'a.csv, line 9', answer: '25' }),
    ];

    await expect(importQuestions(database, rows)).rejects.toThrow(/line 9: id: .* line 2/);
  });

  it('indexes the questions of concurrent imports', async () => {
    await Promise.all([
      importQuestions(database, [buildQuestion({ id: 'a', stem: 'hexagon 1' })]),
      importQuestions(database, [buildQuestion({ id: 'b', stem: 'hexagon 2' })]),
    ]);

    expect((await findIds('hexagon')).sort()).toEqual(['a', 'b']);
  });
});
