import { execFile, execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { PDFDocument } from '@cantoo/pdf-lib';
import { strToU8, zipSync, type Zippable } from 'fflate';
import { writeTemporaryFiles } from './temporaryFiles.js';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;

function createRelationshipsPart(attributes: string): Uint8Array {
  return strToU8(
    `<Relationships xmlns="${SCHEMAS}/package/2006/relationships"><Relationship Id="rId1" ${attributes}/></Relationships>`,
  );
}

/** Builds a DOCX file around the XML of its body. */
export function createDocx(body: string, otherParts: Zippable = {}): Buffer {
  return Buffer.from(
    zipSync({
      '[Content_Types].xml': strToU8(
        `<Types xmlns="${SCHEMAS}/package/2006/content-types">
          <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
          <Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
        </Types>`,
      ),
      '_rels/.rels': createRelationshipsPart(
        `Type="${RELATIONSHIPS}/officeDocument" Target="word/document.xml"`,
      ),
      'word/document.xml': strToU8(
        `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${RELATIONSHIPS}"><w:body>${body}</w:body></w:document>`,
      ),
      ...otherParts,
    }),
  );
}

/** Builds a DOCX body with one line of text on each page. */
export function createPagesBody(pageCount: number, text = 'Lesson'): string {
  const paragraph = `<w:p><w:pPr><w:pageBreakBefore/></w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`;
  return paragraph.repeat(pageCount);
}

export function createDocxWithLinkedImage(imageUrl: string): Buffer {
  const size = 'cx="914400" cy="914400"';
  const body = `<w:p><w:r><w:drawing>
    <wp:inline xmlns:wp="${SCHEMAS}/drawingml/2006/wordprocessingDrawing">
      <wp:extent ${size}/><wp:docPr id="1" name="Linked"/>
      <a:graphic xmlns:a="${SCHEMAS}/drawingml/2006/main">
        <a:graphicData uri="${SCHEMAS}/drawingml/2006/picture">
          <pic:pic xmlns:pic="${SCHEMAS}/drawingml/2006/picture">
            <pic:nvPicPr><pic:cNvPr id="1" name="Linked"/><pic:cNvPicPr/></pic:nvPicPr>
            <pic:blipFill><a:blip r:link="rId1"/></pic:blipFill>
            <pic:spPr><a:xfrm><a:off x="0" y="0"/><a:ext ${size}/></a:xfrm></pic:spPr>
          </pic:pic>
        </a:graphicData>
      </a:graphic>
    </wp:inline>
  </w:drawing></w:r></w:p>`;
  return createDocx(body, {
    'word/_rels/document.xml.rels': createRelationshipsPart(
      `Type="${RELATIONSHIPS}/image" Target="${imageUrl}" TargetMode="External"`,
    ),
  });
}

/** Has LibreOffice save a one-page document or presentation from a paragraph's OpenDocument XML. */
export async function createOfficeFile(
  format: 'doc' | 'docx' | 'ppt' | 'pptx',
  content: string,
): Promise<Buffer> {
  const kind = format.startsWith('doc') ? 'text' : 'presentation';
  const paragraph = `<text:p>${content}</text:p>`;
  const slide = `<draw:page><draw:frame svg:width="20cm" svg:height="4cm"><draw:text-box>${paragraph}</draw:text-box></draw:frame></draw:page>`;
  const namespace = 'urn:oasis:names:tc:opendocument:xmlns';
  const source = `<?xml version="1.0" encoding="UTF-8"?>
    <office:document xmlns:office="${namespace}:office:1.0" xmlns:text="${namespace}:text:1.0"
      xmlns:draw="${namespace}:drawing:1.0" xmlns:svg="${namespace}:svg-compatible:1.0"
      xmlns:xlink="http://www.w3.org/1999/xlink"
      office:version="1.2" office:mimetype="application/vnd.oasis.opendocument.${kind}">
      <office:body><office:${kind}>${kind === 'text' ? paragraph : slide}</office:${kind}></office:body>
    </office:document>`;
  const directory = await writeTemporaryFiles({ 'fixture.xml': source });
  const profileArgument = `-env:UserInstallation=file://${directory}/profile`;
  await promisify(execFile)('soffice', [profileArgument, '--convert-to', format, 'fixture.xml'], {
    cwd: directory,
  });
  return readFile(path.join(directory, `fixture.${format}`));
}

export async function createPdf(
  pageCount: number,
  passwords?: { userPassword?: string; ownerPassword?: string },
): Promise<Buffer> {
  const document = await PDFDocument.create();
  for (let index = 0; index < pageCount; index += 1) document.addPage();
  if (passwords) document.encrypt(passwords);
  return Buffer.from(await document.save());
}

/** Returns the text of each page, as Poppler reads it. */
export function readPdfPages(pdf: Uint8Array): string[] {
  const text = execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf, encoding: 'utf8' });
  return text.split('\f').slice(0, -1);
}
