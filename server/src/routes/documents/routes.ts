import { createRoute, z } from '@hono/zod-openapi';
import { createMiddleware } from 'hono/factory';
import type { AppEnv } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { limitBodySize } from '../../middleware/limitBodySize.js';
import { BEARER_SECURITY, requireSession } from '../../middleware/requireSession.js';
import { MAX_DOCUMENT_BYTE_COUNT } from '../../pdfFiles.js';
import { describePdf, PDF_HEADERS } from '../pdfResponse.js';
import { createRouter, describeErrors } from '../routeHelpers.js';

const MULTIPART_OVERHEAD_BYTE_COUNT = 16 * 1024;

/** Runs before the body is read, so that the queue also bounds the memory held by uploads. */
const reserveQueueSlot = createMiddleware<AppEnv>((context, next) =>
  context.var.dependencies.documentConverter.reserveQueueSlot(next),
);

const convertDocumentRoute = createRoute({
  operationId: 'convertDocument',
  method: 'post',
  path: '/documents/convert',
  summary: 'Convert a DOC, DOCX, PPT or PPTX file of up to 20 MB and 50 pages to PDF',
  security: BEARER_SECURITY,
  middleware: [
    requireSession,
    reserveQueueSlot,
    limitBodySize(MAX_DOCUMENT_BYTE_COUNT + MULTIPART_OVERHEAD_BYTE_COUNT),
  ] as const,
  request: {
    body: {
      required: true,
      content: {
        'multipart/form-data': {
          schema: z.object({ file: z.file().openapi({ type: 'string', format: 'binary' }) }),
        },
      },
    },
  },
  responses: {
    200: describePdf('The converted document. The server keeps neither file.'),
    ...describeErrors(
      'invalid_request',
      'unauthorized',
      'payload_too_large',
      'unsupported_document',
      'corrupt_document',
      'encrypted_document',
      'too_many_pages',
      'converter_busy',
      'converter_unavailable',
      'conversion_timeout',
    ),
  },
});

export const documentsRouter = createRouter();

documentsRouter.openapi(convertDocumentRoute, async (context) => {
  const { file } = context.req.valid('form');
  if (file.size > MAX_DOCUMENT_BYTE_COUNT) {
    throw new ApiError('payload_too_large', `file exceeds ${MAX_DOCUMENT_BYTE_COUNT} bytes`);
  }
  const { documentConverter } = context.var.dependencies;
  const pdf = await documentConverter.convertToPdf(file, context.req.raw.signal);
  return context.body(new Uint8Array(pdf), 200, PDF_HEADERS);
});
