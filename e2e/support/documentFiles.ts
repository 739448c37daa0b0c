import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { test, type Page } from '@playwright/test';

const PARAGRAPH =
  'Water moves between the sea, the air and the land. The sun warms the surface, and vapour rises until it cools into clouds. Rain then fills the rivers, which carry the water back to the sea. ';
const HEADINGS = ['The water cycle', 'Clouds and rain', 'Rivers', 'The sea'];

export function createPdfFile(name: string, buffer: Buffer) {
  return { name, mimeType: 'application/pdf', buffer };
}

/** Has Chromium print A4 study notes, with one heading and two columns of text on each page. */
export async function createNotesPdf(page: Page, pageCount: number) {
  const sections = Array.from({ length: pageCount }, (_, index) => {
    const heading = `${index + 1}. ${HEADINGS[index % HEADINGS.length]}`;
    return `<h1>${heading}</h1><div>${`<p>${PARAGRAPH.repeat(2)}</p>`.repeat(2)}</div>`;
  });
  const printPage = await page.context().newPage();
  await printPage.setContent(`<style>
    @page { size: A4; margin: 20mm }
    body { font: 12pt/1.5 sans-serif }
    h1 { break-before: page }
    div { display: flex; gap: 12mm }
  </style>${sections.join('')}`);
  const buffer = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return createPdfFile('Science notes.pdf', buffer);
}

/** Has LibreOffice save a one-page Word file, and returns its path. */
export function createWordFile(): string {
  const sourcePath = test.info().outputPath('Homework.txt');
  writeFileSync(sourcePath, PARAGRAPH);
  const profileArgument = `-env:UserInstallation=file://${test.info().outputPath('profile')}`;
  execFileSync('soffice', [profileArgument, '--convert-to', 'docx', sourcePath], {
    cwd: test.info().outputDir,
    stdio: 'ignore',
  });
  return test.info().outputPath('Homework.docx');
}
