import { createRoute, z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';
import { papers } from '../../db/schema/papers.js';
import { ApiError } from '../../errors.js';
import { BEARER_SECURITY, requireSession } from '../../middleware/requireSession.js';
import { paperIdSchema, paperTypeSchema, termSchema } from '../../papers/paperFields.js';
import { gradeSchema, subjectSchema } from '../../subjects.js';
import { describePdf, PDF_HEADERS } from '../pdfResponse.js';
import {
  buildPublicUrl,
  createRouter,
  defineOptionalParameter,
  describeErrors,
  describeJson,
  gradeParameterSchema,
} from '../routeHelpers.js';

const MAX_LIMIT = 500;

export const paperSchema = z
  .object({
    id: paperIdSchema,
    grade: gradeSchema,
    subject: subjectSchema,
    term: termSchema,
    type: paperTypeSchema,
    title: z.string(),
    pdfUrl: z.url().describe('Fetch it with the Bearer token. It changes when the file does.'),
    pages: z.number().int().min(1),
  })
  .openapi('ExamPaper');

const listPapersRoute = createRoute({
  operationId: 'listPapers',
  method: 'get',
  path: '/papers',
  summary: 'List the exam papers that match every given filter',
  security: BEARER_SECURITY,
  middleware: [requireSession] as const,
  request: {
    query: z.object({
      grade: gradeParameterSchema,
      subject: defineOptionalParameter(subjectSchema),
      term: defineOptionalParameter(termSchema),
      type: defineOptionalParameter(paperTypeSchema),
      limit: defineOptionalParameter(z.preprocess(Number, z.int().min(1).max(MAX_LIMIT))).describe(
        `Defaults to ${MAX_LIMIT}.`,
      ),
      offset: defineOptionalParameter(z.preprocess(Number, z.int().min(0))),
    }),
  },
  responses: {
    200: describeJson(z.array(paperSchema), 'Ordered by grade, subject, term, type and id'),
    ...describeErrors('invalid_request', 'unauthorized'),
  },
});

const getPaperPdfRoute = createRoute({
  operationId: 'getPaperPdf',
  method: 'get',
  path: '/papers/{id}/pdf',
  summary: 'Download a paper',
  security: BEARER_SECURITY,
  middleware: [requireSession] as const,
  request: { params: z.object({ id: paperIdSchema }) },
  responses: {
    200: describePdf('The paper'),
    ...describeErrors('invalid_request', 'unauthorized', 'not_found'),
  },
});

export const papersRouter = createRouter();

papersRouter.openapi(listPapersRoute, async (context) => {
  const { config, database } = context.var.dependencies;
  const { grade, subject, term, type, limit = MAX_LIMIT, offset = 0 } = context.req.valid('query');
  const rows = await database
    .select({
      id: papers.id,
      grade: papers.grade,
      subject: papers.subject,
      term: papers.term,
      type: papers.type,
      title: papers.title,
      pdfHash: papers.pdfHash,
      pages: papers.pageCount,
    })
    .from(papers)
    .where(
      and(
        grade ? eq(papers.grade, grade) : undefined,
        subject && eq(papers.subject, subject),
        term && eq(papers.term, term),
        type && eq(papers.type, type),
      ),
    )
    .orderBy(papers.grade, papers.subject, papers.term, papers.type, papers.id)
    .limit(limit)
    .offset(offset);
  return context.json(
    rows.map(({ pdfHash, ...paper }) => ({
      ...paper,
      pdfUrl: buildPublicUrl(config, context.req.url, `/papers/${paper.id}/pdf?version=${pdfHash}`),
    })),
    200,
  );
});

papersRouter.openapi(getPaperPdfRoute, async (context) => {
  const { id } = context.req.valid('param');
  const [row] = await context.var.dependencies.database
    .select({ pdf: papers.pdf })
    .from(papers)
    .where(eq(papers.id, id));
  if (!row) throw new ApiError('not_found', `No paper has id "${id}"`);
  return context.body(new Uint8Array(row.pdf), 200, PDF_HEADERS);
});
