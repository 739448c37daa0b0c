import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

const ENTRY_PATH = 'pdf/webView/main.ts';
const OUTPUT_PATH = 'assets/generated/pdfRenderer.html';

/** Character maps and standard fonts, with their licences, for PDFs that do not embed them. */
const EMBEDDED_DIRECTORIES = [
  'node_modules/pdfjs-dist/cmaps',
  'node_modules/pdfjs-dist/standard_fonts',
];

async function bundleScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [ENTRY_PATH],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    // Android phones without Google Play keep the WebView that they shipped with.
    target: ['chrome80', 'safari16'],
    logOverride: { 'empty-import-meta': 'silent' },
  });
  return outputFiles[0].text;
}

async function createDataElements(directory: string): Promise<string[]> {
  const fileNames = await readdir(directory);
  return Promise.all(
    fileNames.map(async (fileName) => {
      const base64 = await readFile(path.join(directory, fileName), 'base64');
      return `<script type="text/plain" id="${fileName}">${base64}</script>`;
    }),
  );
}

/** Builds the self-contained pdf.js page. Its policy forbids eval and any network access. */
export async function buildPdfRenderer(): Promise<void> {
  const script = await bundleScript();
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const contentSecurityPolicy = [
    "default-src 'none'",
    // The JPEG 2000 decoder is WebAssembly.
    `script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`,
    'connect-src file: blob: data:',
  ].join('; ');
  const dataElements = await Promise.all(EMBEDDED_DIRECTORIES.map(createDataElements));
  const lines = [
    '<!doctype html>',
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">`,
    '<body>',
    ...dataElements.flat(),
    `<script>${script}</script>`,
  ];
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, lines.join('\n'));
}
