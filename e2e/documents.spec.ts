import { createPdfFile, createWordFile } from './support/documentFiles';
import { pickNotesPdf, previewPages } from './support/documents';
import { API_URL } from './support/environment';
import { connectFakePrinter } from './support/fakePrinter';
import { expect, test } from './support/fixtures';
import { printFromPreview, readPreviewBitmaps } from './support/preview';
import { recognizeBitmapText } from './support/recognizeBitmapText';
import { completeSignIn, signIn } from './support/signIn';

/** A page whose Chinese font is not embedded, so that reading it needs a bundled character map. */
function createChinesePdf(trailerEntries = '') {
  const source = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 200 300]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>> endobj
4 0 obj <</Length 46>> stream
BT /F 20 Tf 20 200 Td <c6dac4a9b8b4cfb0> Tj ET
endstream endobj
5 0 obj <</Type/Font/Subtype/Type0/BaseFont/STSong-Light/Encoding/GBK-EUC-H/DescendantFonts[6 0 R]>> endobj
6 0 obj <</Type/Font/Subtype/CIDFontType0/BaseFont/STSong-Light/FontDescriptor<</FontName/STSong-Light/Flags 6>>
/CIDSystemInfo<</Registry(Adobe)/Ordering(GB1)/Supplement 2>>>> endobj
trailer <</Root 1 0 R${trailerEntries}>>
%%EOF`;
  return createPdfFile('复习.pdf', Buffer.from(source));
}

const PASSWORD_HASH = `<${'ab'.repeat(32)}>`;
const ENCRYPTION_ENTRIES = `/ID[<01><01>]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O${PASSWORD_HASH}/U${PASSWORD_HASH}>>`;

test('acceptance 10: a 60-page PDF is refused with the page limit message', async ({ app }) => {
  await app.openRoute('/tools/documents');
  await pickNotesPdf(app, 60);
  await expect(app.getText('This file is over the limit of 50 pages.')).toBeVisible();
  await expect(app.getControl('Choose another file')).toBeVisible();
});

test('prints a typed range as page jobs, offline and signed out', async ({ app }) => {
  await app.setOffline(true);
  await app.openRoute('/tools/documents');
  await connectFakePrinter(app);
  await pickNotesPdf(app, 50);
  await app.fillField('Pages to print', '３，４９');
  await previewPages(app, 2);

  const printouts = await printFromPreview(app);

  // Recognition confuses a full stop with a comma.
  expect(await Promise.all(printouts.map((printout) => recognizeBitmapText(printout)))).toEqual([
    expect.stringMatching(/^3[.,] Rivers Water moves between the sea/),
    expect.stringMatching(/^49[.,] The water cycle/),
  ]);
});

test('keeps the document and its selection after Back', async ({ app }) => {
  await app.openRoute('/tools');
  await app.tapControl('Documents');
  await pickNotesPdf(app, 4);
  await app.tapControl('Page 2', 'checkbox');
  await app.tapControl('Back');
  await app.tapControl('Documents');
  await expect(app.getControl('Pages to print', 'textbox')).toHaveValue('1, 3-4');
});

test('renders Chinese text whose font is not embedded', async ({ app }) => {
  await app.openRoute('/tools/documents');
  await app.pickFiles('Choose a file', createChinesePdf());
  await previewPages(app, 1);
  const [bitmap] = await readPreviewBitmaps(app);
  expect(await recognizeBitmapText(bitmap, 'chi_sim')).toMatch(/期 ?末 ?复 ?习/);
});

test('explains that a PDF needs a password', async ({ app }) => {
  await app.openRoute('/tools/documents');
  await app.pickFiles('Choose a file', createChinesePdf(ENCRYPTION_ENTRIES));
  await expect(app.getText('This file needs a password.')).toBeVisible();
});

test('explains that a PDF is damaged', async ({ app }) => {
  await app.openRoute('/tools/documents');
  await app.pickFiles('Choose a file', createPdfFile('notes.pdf', Buffer.from('%PDF-1.4')));
  await expect(app.getText('This file is damaged.')).toBeVisible();
});

test('converts a Word file after sign-in and consent', async ({ app }) => {
  await app.openRoute('/tools/documents');
  await app.pickFiles('Choose a file', createWordFile());
  await app.tapControl('Sign in');
  await completeSignIn(app);
  await app.tapControl('Upload and convert');
  await previewPages(app, 1);
  const [bitmap] = await readPreviewBitmaps(app);
  expect(await recognizeBitmapText(bitmap)).toContain('Water moves between');
});

test('aborts an upload on Cancel', async ({ app }) => {
  await signIn(app);
  await app.openRoute('/tools/documents');
  await app.page.route(`${API_URL}/documents/convert`, () => undefined);
  await app.pickFiles('Choose a file', {
    name: 'notes.docx',
    mimeType: '',
    buffer: Buffer.alloc(9),
  });
  const upload = app.page.waitForRequest(`${API_URL}/documents/convert`);
  await app.tapControl('Upload and convert');
  const request = await upload;

  await app.tapControl('Cancel');

  await expect.poll(() => request.failure()?.errorText).toBe('net::ERR_ABORTED');
  await expect(app.getControl('Choose a file')).toBeVisible();
});
