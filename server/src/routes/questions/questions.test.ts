import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { readError, setUpServer, startServer } from '../../../test/harness.js';
import { buildQuestion, ONE_PIXEL_PNG } from '../../../test/questionFixtures.js';
import { STARTER_QUESTIONS_DIRECTORY } from '../../db/seedDatabase.js';
import { importQuestions } from '../../import/importQuestions.js';
import { readQuestions } from '../../import/readQuestions.js';
import { questionMatchSchema } from './routes.js';

const FIGURE_QUESTION = buildQuestion({
  id: '几何/1',
  figure: { content: ONE_PIXEL_PNG, mediaType: 'image/png' },
});

const server = setUpServer();
let token: string;

beforeAll(async () => {
  await importQuestions(server.database, readQuestions([STARTER_QUESTIONS_DIRECTORY]));
  await importQuestions(server.database, [FIGURE_QUESTION]);
  token = await server.signIn();
});

function sendSearch(parameters: Record<string, string>, instance = server): Promise<Response> {
  const queryString = new URLSearchParams(parameters).toString();
  return instance.sendRequest(`/questions/search?${queryString}`, { token });
}

async function getMatches(parameters: Record<string, string>, instance = server) {
  return questionMatchSchema.array().parse(await (await sendSearch(parameters, instance)).json());
}

describe('GET /questions/search', () => {
  it('finds a starter question from misrecognized text', async () => {
    const q = '3、(2分) 5 个小朋友排成一队, 乐乐从前住后数排第 2,\n他后面有 人';

    const [bestMatch] = (await (await sendSearch({ q })).json()) as unknown[];

    expect(bestMatch).toEqual({
      id: 'starter-math-1-1-02',
      subject: 'math',
      grade: 1,
      stem: '5个小朋友排成一队，乐乐从前往后数排第2，他后面有____人。',
      answer: '3',
      analysis: '数到乐乐一共是2人，后面还有$5-2=3$（人）。',
      imageUrl: null,
      figureIsMissing: false,
      score: expect.toSatisfy((score: number) => score >= 0.6) as number,
    });
  });

  it('returns 5 matches by descending score', async () => {
    const scores = (await getMatches({ q: '求三角形的面积' })).map((match) => match.score);

    expect(scores).toHaveLength(5);
    expect(scores).toEqual(scores.toSorted((left, right) => right - left));
  });

  it('filters by subject', async () => {
    const matches = await getMatches({ q: '下列说法正确的是', subject: 'physics' });

    expect(new Set(matches.map((match) => match.subject))).toEqual(new Set(['physics']));
  });

  it('treats an empty subject and grade as absent', async () => {
    expect(await getMatches({ q: '三角形', subject: '', grade: '' })).toHaveLength(5);
  });

  it('uses only the first 1,000 characters', async () => {
    expect(await getMatches({ q: `${'〇'.repeat(1000)}${'三角形'.repeat(3000)}` })).toEqual([]);
  });

  it.each([' ', '？！…—', '\0', '\\frac{{{{$', "%_'; --"])('finds nothing for %j', async (q) => {
    expect(await getMatches({ q })).toEqual([]);
  });

  it('answers any text with 200', async () => {
    const textArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 1500, size: 'max' });

    await fc.assert(
      fc.asyncProperty(textArbitrary, async (q) => {
        expect((await sendSearch({ q })).status).toBe(200);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it.each<Record<string, string>>([{}, { q: 'a', subject: 'music' }, { q: 'a', grade: '13' }])(
    'rejects the parameters %j',
    async (parameters) => {
      const response = await sendSearch(parameters);

      expect(await readError(response)).toEqual({ status: 400, code: 'invalid_request' });
    },
  );

  it("counts a user's searches across instances", async () => {
    const overrides = { config: { searchRateLimitPerMinute: 1 } };
    const firstInstance = await startServer(server.database, overrides);
    const secondInstance = await startServer(server.database, overrides);
    const options = { token: await server.signIn() };
    await firstInstance.sendRequest('/questions/search?q=angle', options);

    const response = await secondInstance.sendRequest('/questions/search?q=angle', options);

    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '60']);
  });
});

describe('figures', () => {
  const getImageUrl = async (instance = server) =>
    (await getMatches({ q: FIGURE_QUESTION.stem }, instance))[0]?.imageUrl ?? '';

  it('serves the imported image at imageUrl', async () => {
    const response = await server.sendRequest(await getImageUrl(), { token });

    expect(response.headers.get('Content-Type')).toBe('image/png');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(ONE_PIXEL_PNG);
  });

  it('requires a token', async () => {
    expect((await server.sendRequest(await getImageUrl())).status).toBe(401);
  });

  it('builds imageUrl from the public URL', async () => {
    const config = { publicUrl: 'https://example.com/api' };

    expect(await getImageUrl(await startServer(server.database, { config }))).toBe(
      'https://example.com/api/questions/%E5%87%A0%E4%BD%95%2F1/figure',
    );
  });

  it('reports a question without a figure', async () => {
    const response = await server.sendRequest('/questions/starter-math-1-1-02/figure', { token });

    expect(await readError(response)).toEqual({ status: 404, code: 'not_found' });
  });
});
