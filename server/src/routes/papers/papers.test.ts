import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { readError, setUpServer } from '../../../test/harness.js';
import { papers } from '../../db/schema/papers.js';
import { paperSchema } from './routes.js';

const server = setUpServer();
const FIELDS = { grade: 3, subject: 'math', term: '1', type: 'unit', title: '单元练习卷' } as const;
let token: string;

beforeAll(async () => {
  token = await server.signIn();
  const paper = { ...FIELDS, pageCount: 4, pdf: Buffer.from('%PDF-first') };
  await server.database.insert(papers).values([
    { ...paper, id: 'grade4', grade: 4 },
    { ...paper, id: 'english', subject: 'english' },
    { ...paper, id: 'term2', term: '2' },
    { ...paper, id: 'final', type: 'final' },
    { ...paper, id: 'base' },
  ]);
});

async function listPapers(query: string) {
  const response = await server.sendRequest(`/papers?${query}`, { token });
  return paperSchema
    .strict()
    .array()
    .parse(await response.json());
}

test('lists a paper with the fields of the API', async () => {
  expect(await listPapers('limit=1')).toEqual([
    { ...FIELDS, id: 'base', pages: 4, pdfUrl: expect.stringContaining(server.origin) as string },
  ]);
});

test.each([
  ['', ['base', 'final', 'term2', 'english', 'grade4']],
  ['grade=&subject=&term=&type=', ['base', 'final', 'term2', 'english', 'grade4']],
  ['grade=4', ['grade4']],
  ['subject=english', ['english']],
  ['term=2', ['term2']],
  ['type=final', ['final']],
  ['grade=3&subject=math&term=1&type=unit', ['base']],
  ['grade=12', []],
  ['limit=2&offset=1', ['final', 'term2']],
])('lists the papers for "%s"', async (query, expectedIds) => {
  expect((await listPapers(query)).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  'grade=13',
  'subject=art',
  'term=3',
  'type=quiz',
  'limit=0',
  'limit=501',
  'offset=-1',
  'offset=1e30',
])('refuses %s', async (query) => {
  const response = await server.sendRequest(`/papers?${query}`, { token });
  expect(await readError(response)).toEqual({ status: 400, code: 'invalid_request' });
});

test('serves the file at pdfUrl', async () => {
  const [paper] = await listPapers('limit=1');
  const response = await server.sendRequest(String(paper?.pdfUrl), { token });
  expect(response.headers.get('Content-Type')).toBe('application/pdf');
  expect(await response.text()).toBe('%PDF-first');
});

test('changes pdfUrl when the file is replaced', async () => {
  const [original] = await listPapers('grade=4');
  await server.database
    .update(papers)
    .set({ pdf: Buffer.from('%PDF-second') })
    .where(eq(papers.grade, 4));
  const [replaced] = await listPapers('grade=4');
  expect(replaced?.pdfUrl).not.toBe(original?.pdfUrl);
});

test.each(['/papers', '/papers/base/pdf'])('requires a token for %s', async (path) => {
  expect(await readError(await server.sendRequest(path))).toEqual({
    status: 401,
    code: 'unauthorized',
  });
});

test('reports an unknown paper', async () => {
  const response = await server.sendRequest('/papers/unknown/pdf', { token });
  expect(await readError(response)).toEqual({ status: 404, code: 'not_found' });
});
