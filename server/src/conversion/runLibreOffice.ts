import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ApiError } from '../errors.js';
import { MAX_PAGE_COUNT } from '../pdfFiles.js';
import { createProfile } from './createProfile.js';
import type { DocumentFormat } from './detectFormat.js';

const IMPORT_FILTERS: Record<DocumentFormat, string> = {
  doc: 'MS Word 97',
  docx: 'MS Word 2007 XML',
  ppt: 'MS PowerPoint 97',
  pptx: 'Impress MS PowerPoint 2007 XML',
};

// One page over the limit is enough to refuse a long document.
const EXPORT_OPTIONS = JSON.stringify({
  PageRange: { type: 'string', value: `1-${MAX_PAGE_COUNT + 1}` },
});

export interface LibreOfficeJob {
  executablePath: string;
  /** The parent of the job's own directory, which is removed on every outcome. */
  temporaryDirectory: string;
  bytes: Buffer;
  format: DocumentFormat;
  signal: AbortSignal;
}

async function runProcess(
  { executablePath, signal }: LibreOfficeJob,
  jobDirectory: string,
  commandArguments: string[],
): Promise<void> {
  signal.throwIfAborted();
  const child = spawn(executablePath, commandArguments, {
    cwd: jobDirectory,
    env: { PATH: process.env.PATH, HOME: jobDirectory, TMPDIR: jobDirectory, LANG: 'C.UTF-8' },
    stdio: 'ignore',
    // soffice is a launcher, so an abort has to signal its whole process group.
    detached: true,
  });
  const killProcessGroup = () => {
    if (child.pid) process.kill(-child.pid, 'SIGKILL');
  };
  signal.addEventListener('abort', killProcessGroup);
  try {
    await once(child, 'exit');
  } catch {
    const message = 'LibreOffice cannot be started. Install it, or set LIBREOFFICE_PATH';
    throw new ApiError('converter_unavailable', message);
  } finally {
    signal.removeEventListener('abort', killProcessGroup);
  }
  signal.throwIfAborted();
}

/** Returns the socket that LibreOffice names after its profile, and leaves behind when killed. */
function getSocketPath(profileUrl: string): string {
  const digest = createHash('md5').update(profileUrl, 'utf16le').digest();
  const unpaddedHex = Array.from(digest, (byte) => byte.toString(16)).join('');
  return `/tmp/OSL_PIPE_${String(process.getuid?.())}_SingleOfficeIPC_${unpaddedHex}`;
}

/** Converts a document to PDF in a new LibreOffice process with a new profile. */
export async function runLibreOffice(job: LibreOfficeJob): Promise<Buffer> {
  const jobDirectory = await mkdtemp(path.join(job.temporaryDirectory, 'slipwise-conversion-'));
  const profileDirectory = path.join(jobDirectory, 'profile');
  const profileUrl = pathToFileURL(profileDirectory).href;
  try {
    const inputPath = path.join(jobDirectory, `document.${job.format}`);
    const outputPath = path.join(jobDirectory, 'document.pdf');
    const exportFilter = job.format.startsWith('doc') ? 'writer_pdf_Export' : 'impress_pdf_Export';
    await createProfile(profileDirectory);
    await writeFile(inputPath, job.bytes);
    await runProcess(job, jobDirectory, [
      `-env:UserInstallation=${profileUrl}`,
      '--headless',
      '--norestore',
      `--infilter=${IMPORT_FILTERS[job.format]}`,
      ...['--convert-to', `pdf:${exportFilter}:${EXPORT_OPTIONS}`],
      ...['--outdir', jobDirectory],
      inputPath,
    ]);
    // LibreOffice exits with 0 even when it cannot load the document.
    if (!existsSync(outputPath)) {
      throw new ApiError('corrupt_document', `file cannot be loaded as ${job.format}`);
    }
    return await readFile(outputPath);
  } finally {
    await rm(jobDirectory, { recursive: true, force: true, maxRetries: 5 });
    await rm(getSocketPath(profileUrl), { force: true });
  }
}
