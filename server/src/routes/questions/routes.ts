import { createRoute, z } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import { questions } from '../../db/schema/questions.js';
import { ApiError } from '../../errors.js';
import { questionIdSchema } from '../../import/questionRecord.js';
import { BEARER_SECURITY, requireSession } from '../../middleware/requireSession.js';
import { consumeRateLimit } from '../../rateLimit.js';
import { searchQuestions } from '../../search/searchQuestions.js';
import { gradeSchema, subjectSchema } from '../../subjects.js';
import {
  buildPublicUrl,
  createRouter,
  defineOptionalParameter,
  describeErrors,
  describeJson,
  gradeParameterSchema,
} from '../routeHelpers.js';

export const questionMatchSchema = z
  .object({
    id: z.string(),
    subject: subjectSchema,
    grade: gradeSchema,
    stem: z.string().describe('LaTeX is between dollar signs; a literal dollar sign is \\$.'),
    answer: z.string(),
    analysis: z.string().describe('May be empty.'),
    imageUrl: z.url().nullable().describe('The figure. Fetch it with the Bearer token.'),
    figureIsMissing: z.boolean().describe('The stem refers to a figure that the bank lacks.'),
    score: z.number().min(0).max(1).describe('0.6 or more is a confident match.'),
  })
  .openapi('QuestionMatch');

const searchQuestionsRoute = createRoute({
  operationId: 'searchQuestions',
  method: 'get',
  path: '/questions/search',
  summary: 'Find the bank questions that best match recognized or typed text',
  security: BEARER_SECURITY,
  middleware: [requireSession] as const,
  request: {
    query: z.object({
      q: z.string().min(1).describe('Only the first 1,000 characters are used.'),
      subject: defineOptionalParameter(subjectSchema),
      grade: gradeParameterSchema.describe('Orders equally good matches; it does not filter.'),
    }),
  },
  responses: {
    200: describeJson(z.array(questionMatchSchema), 'Up to 5 matches, by descending score'),
    ...describeErrors('invalid_request', 'unauthorized', 'rate_limited'),
  },
});

const getQuestionFigureRoute = createRoute({
  operationId: 'getQuestionFigure',
  method: 'get',
  path: '/questions/{id}/figure',
  summary: "Download a question's figure",
  security: BEARER_SECURITY,
  middleware: [requireSession] as const,
  request: { params: z.object({ id: questionIdSchema }) },
  responses: {
    200: {
      description: 'A PNG or JPEG image',
      content: { 'image/*': { schema: z.string().openapi({ format: 'binary' }) } },
    },
    ...describeErrors('invalid_request', 'unauthorized', 'not_found'),
  },
});

export const questionsRouter = createRouter();

questionsRouter.openapi(searchQuestionsRoute, async (context) => {
  const { config, database, clock } = context.var.dependencies;
  const limit = {
    key: `search:${context.var.session.userId}`,
    maxEventCount: config.searchRateLimitPerMinute,
    windowSeconds: 60,
  };
  await consumeRateLimit(database, limit, clock.getCurrentTime());

  const { q: text, subject, grade } = context.req.valid('query');
  const matches = await searchQuestions(database, { text, subject, grade });
  const buildFigureUrl = (id: string) =>
    buildPublicUrl(config, context.req.url, `/questions/${encodeURIComponent(id)}/figure`);
  return context.json(
    matches.map((match) => ({
      id: match.id,
      subject: match.subject,
      grade: match.grade,
      stem: match.stem,
      answer: match.answer,
      analysis: match.analysis,
      imageUrl: match.hasFigure ? buildFigureUrl(match.id) : null,
      figureIsMissing: match.figureIsMissing,
      score: match.score,
    })),
    200,
  );
});

questionsRouter.openapi(getQuestionFigureRoute, async (context) => {
  const { id } = context.req.valid('param');
  const [row] = await context.var.dependencies.database
    .select({ figure: questions.figure, mediaType: questions.figureMediaType })
    .from(questions)
    .where(eq(questions.id, id));
  if (!row?.figure || !row.mediaType) {
    throw new ApiError('not_found', `No figure exists for question id "${id}"`);
  }
  return context.body(new Uint8Array(row.figure), 200, { 'Content-Type': row.mediaType });
});
