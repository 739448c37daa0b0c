import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  createDocx,
  createDocxWithLinkedImage,
  createOfficeFile,
  createPagesBody,
  readPdfPages,
} from '../../../test/documentFixtures.js';
import { readError, setUpServer, startServer } from '../../../test/harness.js';
import { writeTemporaryFiles } from '../../../test/temporaryFiles.js';
import { DocumentConverter } from '../../conversion/DocumentConverter.js';
import { MAX_DOCUMENT_BYTE_COUNT } from '../../pdfFiles.js';

const server = setUpServer();
const docx = createDocx(createPagesBody(1));
let token: string;

beforeAll(async () => {
  token = await server.signIn();
});

function uploadFile(
  bytes: Buffer,
  { fileName = '作业.docx', target = server, fieldName = 'file' } = {},
) {
  const body = new FormData();
  body.append(fieldName, new File([new Uint8Array(bytes)], fileName));
  return target.sendRequest('/documents/convert', { method: 'POST', token, body });
}

async function readPages(response: Response): Promise<string[]> {
  expect(response.headers.get('Content-Type')).toBe('application/pdf');
  return readPdfPages(new Uint8Array(await response.arrayBuffer()));
}

function createDocxOfSize(byteCount: number): Buffer {
  const createPaddedDocx = (paddingByteCount: number) =>
    createDocx(createPagesBody(1), {
      'padding.bin': [Buffer.alloc(paddingByteCount, 'x'), { level: 0 }],
    });
  return createPaddedDocx(byteCount - createPaddedDocx(0).length);
}

test.each(['doc', 'docx', 'ppt', 'pptx'] as const)(
  'converts %s, whatever its name',
  async (format) => {
    const file = await createOfficeFile(format, '第一课');
    const pages = await readPages(await uploadFile(file, { fileName: '../--help $(x).txt' }));
    expect(pages).toEqual(['第一课\n']);
  },
);

test('reads the multipart body that React Native sends', async () => {
  // iOS puts dots in its 70-character boundary, and Android gives each part a length.
  const boundary = 'a.B-c_1'.repeat(10);
  const partHeaders = [
    'content-disposition: form-data; name="file"; filename="document.docx"',
    'Content-Type: application/octet-stream',
    `Content-Length: ${docx.length}`,
  ];
  const response = await server.sendRequest('/documents/convert', {
    method: 'POST',
    token,
    headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
    body: new Blob([
      `--${boundary}\r\n${partHeaders.join('\r\n')}\r\n\r\n`,
      new Uint8Array(docx),
      `\r\n--${boundary}--\r\n`,
    ]),
  });
  expect(await readPages(response)).toEqual(['Lesson\n']);
});

describe('limits', () => {
  test('accepts exactly 50 pages', async () => {
    expect(await readPages(await uploadFile(createDocx(createPagesBody(50))))).toHaveLength(50);
  });

  test('refuses 51 pages', async () => {
    const response = await uploadFile(createDocx(createPagesBody(51)));
    expect(await readError(response)).toEqual({ status: 422, code: 'too_many_pages' });
  });

  test('accepts exactly 20 MB', async () => {
    expect(
      await readPages(await uploadFile(createDocxOfSize(MAX_DOCUMENT_BYTE_COUNT))),
    ).toHaveLength(1);
  });

  test('refuses one byte over 20 MB', async () => {
    const response = await uploadFile(createDocxOfSize(MAX_DOCUMENT_BYTE_COUNT + 1));
    expect(await readError(response)).toEqual({ status: 413, code: 'payload_too_large' });
  });

  test('refuses an oversized stream before it ends', async () => {
    const request = {
      method: 'POST',
      token,
      headers: { 'Content-Type': 'multipart/form-data; boundary=x' },
      duplex: 'half' as const,
      body: new ReadableStream({
        start(controller) {
          controller.enqueue(new Uint8Array(MAX_DOCUMENT_BYTE_COUNT + 20_000));
        },
      }),
    };
    const response = await server.sendRequest('/documents/convert', request);
    expect(await readError(response)).toEqual({ status: 413, code: 'payload_too_large' });
  });
});

describe('refusals', () => {
  test('requires a token', async () => {
    const response = await server.sendRequest('/documents/convert', { method: 'POST' });
    expect(await readError(response)).toEqual({ status: 401, code: 'unauthorized' });
  });

  test('requires the field named file', async () => {
    const response = await uploadFile(docx, { fieldName: 'document' });
    expect(await readError(response)).toEqual({ status: 400, code: 'invalid_request' });
  });

  test('refuses another kind of file', async () => {
    const response = await uploadFile(Buffer.from('<html></html>'));
    expect(await readError(response)).toEqual({ status: 415, code: 'unsupported_document' });
  });

  test('refuses a file that LibreOffice cannot load', async () => {
    const response = await uploadFile(createDocx('<w:p>'));
    expect(await readError(response)).toEqual({ status: 422, code: 'corrupt_document' });
  });

  test('reports that LibreOffice is missing', async () => {
    const documentConverter = new DocumentConverter('/nonexistent/soffice');
    const target = await startServer(server.database, { documentConverter });
    expect(await readError(await uploadFile(docx, { target }))).toEqual({
      status: 503,
      code: 'converter_unavailable',
    });
  });

  test('reports a full queue', async () => {
    const documentConverter = new DocumentConverter('soffice', { queueSlotCount: 1 });
    const target = await startServer(server.database, { documentConverter });
    await documentConverter.reserveQueueSlot(async () => {
      expect(await readError(await uploadFile(docx, { target }))).toEqual({
        status: 429,
        code: 'converter_busy',
      });
    });
  });
});

describe('linked content', () => {
  const PRIVATE_IMAGE =
    '<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"><text y="50">private</text></svg>';

  async function startImageServer() {
    const requestPaths: unknown[] = [];
    const imageServer = createServer((request, response) => {
      requestPaths.push(request.url);
      response.end(PRIVATE_IMAGE);
    });
    await once(imageServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void imageServer.close());
    const { port } = imageServer.address() as AddressInfo;
    return { requestPaths, imageUrl: `http://127.0.0.1:${port}/image.svg` };
  }

  test.each(['doc', 'docx'] as const)('requests no picture that a %s links to', async (format) => {
    const { requestPaths, imageUrl } = await startImageServer();
    const file = await createOfficeFile(
      format,
      `<draw:frame text:anchor-type="as-char" svg:width="4cm" svg:height="4cm"><draw:image xlink:href="${imageUrl}"/></draw:frame>`,
    );
    // Saving the fixture loads the picture.
    requestPaths.length = 0;
    await readPages(await uploadFile(file));
    expect(requestPaths).toEqual([]);
  });

  test('embeds no local file that a document links to', async () => {
    const directory = await writeTemporaryFiles({ 'image.svg': PRIVATE_IMAGE });
    const imagePath = path.join(directory, 'image.svg');
    const file = createDocxWithLinkedImage(pathToFileURL(imagePath).href);
    expect((await readPages(await uploadFile(file))).join('')).not.toContain('private');
  });
});
