import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createDocx, createPagesBody } from '../../test/documentFixtures.js';
import { writeTemporaryFiles } from '../../test/temporaryFiles.js';
import { DocumentConverter, type DocumentConverterOptions } from './DocumentConverter.js';

const file = new File([new Uint8Array(createDocx(createPagesBody(1)))], 'lesson.docx');
const POLL_OPTIONS = { timeout: 30_000 };

/** Creates a converter that runs a shell script. The script reports through its `$REPORT` file. */
async function createScriptConverter(
  script: string,
  options: Partial<DocumentConverterOptions> = {},
) {
  const directory = await writeTemporaryFiles({});
  const scriptPath = path.join(directory, 'soffice');
  const reportPath = path.join(directory, 'report');
  const temporaryDirectory = path.join(directory, 'jobs');
  await mkdir(temporaryDirectory);
  await writeFile(scriptPath, `#!/bin/sh\nREPORT='${reportPath}'\n${script}`, { mode: 0o755 });
  const converter = new DocumentConverter(scriptPath, { temporaryDirectory, ...options });
  return {
    convertFile: (signal = new AbortController().signal) => converter.convertToPdf(file, signal),
    readReport: () => readFile(reportPath, 'utf8'),
    listJobFiles: () => readdir(temporaryDirectory),
  };
}

test("passes none of the server's variables to LibreOffice", async () => {
  vi.stubEnv('AUTH_SECRET', 'private-value');
  onTestFinished(() => void vi.unstubAllEnvs());
  const { convertFile, readReport } = await createScriptConverter('env > "$REPORT"');
  await Promise.allSettled([convertFile()]);
  expect(await readReport()).not.toMatch(/private-value|DATABASE_URL/);
});

test('reports a conversion that exceeds the timeout', async () => {
  const { convertFile } = await createScriptConverter('sleep 600', { timeoutMs: 100 });
  await expect(convertFile()).rejects.toMatchObject({ code: 'conversion_timeout' });
});

test('stops the conversion when the client disconnects', async () => {
  const { convertFile, readReport } = await createScriptConverter(
    'echo started > "$REPORT"; sleep 600',
  );
  const controller = new AbortController();
  const conversion = convertFile(controller.signal);
  await expect.poll(readReport, POLL_OPTIONS).toContain('started');
  controller.abort();
  await expect(conversion).rejects.toThrow('disconnected');
});

test('runs no more conversions at once than it has workers', async () => {
  const script = 'echo start >> "$REPORT"; sleep 0.1; echo end >> "$REPORT"';
  const { convertFile, readReport } = await createScriptConverter(script, { workerCount: 1 });
  await Promise.allSettled([convertFile(), convertFile()]);
  expect(await readReport()).toBe('start\nend\nstart\nend\n');
});

test.each([
  ['success', 'exec soffice "$@"', 60_000, 'fulfilled'],
  ['failure', 'touch "$TMPDIR/partial"; exit 1', 60_000, 'rejected'],
  ['timeout', 'touch "$TMPDIR/partial"; sleep 600', 200, 'rejected'],
])('leaves no file after a %s', async (_outcome, script, timeoutMs, status) => {
  const { convertFile, listJobFiles } = await createScriptConverter(script, { timeoutMs });
  expect(await Promise.allSettled([convertFile()])).toMatchObject([{ status }]);
  expect(await listJobFiles()).toEqual([]);
});

test("skips LibreOffice's graphics self-tests", async () => {
  const { convertFile, readReport } = await createScriptConverter(
    'soffice "$@"; ls profile/user > "$REPORT"',
  );
  await convertFile();
  expect(await readReport()).not.toContain('GraphicsRenderTests.log');
});

test('frees the queue slot of a failed request', async () => {
  const converter = new DocumentConverter('soffice', { queueSlotCount: 1 });
  await Promise.allSettled([converter.reserveQueueSlot(() => Promise.reject(new Error('failed')))]);
  await expect(converter.reserveQueueSlot(() => Promise.resolve())).resolves.toBeUndefined();
});
