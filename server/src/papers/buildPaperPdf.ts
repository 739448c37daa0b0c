import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { PracticePaper } from './practicePapers.js';
import type { Box } from './typesetting/box.js';
import { breakLines } from './typesetting/breakLines.js';
import { registerFonts, type TextStyle } from './typesetting/textBoxes.js';

// Half of an A4 sheet, in points. A line holds 16 characters, as a strip does, so a page prints
// legibly without reflow.
const PAGE_WIDTH = 298;
const PAGE_HEIGHT = 842;
const MARGIN = 29;
export const LINE_WIDTH = PAGE_WIDTH - 2 * MARGIN;

export const BODY_STYLE: TextStyle = { fontSize: 15 };
const HEADING_STYLE: TextStyle = { fontSize: 15, isBold: true };
const TITLE_STYLE: TextStyle = { fontSize: 18, isBold: true };
const RUNNING_TITLE_STYLE: TextStyle = { fontSize: 12 };
const LINE_GAP = 5;
const QUESTION_GAP = 9;
const WORKING_SPACE = 36;

const NAME_LINE = '姓名：__________　得分：_____';

const RULE: Box = {
  width: LINE_WIDTH,
  ascent: 0,
  descent: 4,
  drawAt: (document, x, y) => document.rect(x, y, LINE_WIDTH, 1.5).fill(),
};

/** Lines that stay on one page. */
interface Block {
  lines: Box[];
  gapAfter: number;
}

function createLines(text: string, style: TextStyle): Box[] {
  return breakLines(text, style, LINE_WIDTH);
}

/** Lengthens blanks, so that an answer fits in them on the strip. */
function widenBlanks(stem: string): string {
  return stem.replace(/_{4,}/g, '_'.repeat(7));
}

function createQuestionBlocks(sections: PracticePaper['sections']): Block[] {
  const allQuestions = sections.flatMap((section) => section.questions);
  return sections.flatMap(({ heading, questions }) =>
    questions.map((question, index) => ({
      lines: [
        ...(index === 0 ? createLines(heading, HEADING_STYLE) : []),
        ...createLines(
          `${allQuestions.indexOf(question) + 1}. ${widenBlanks(question.stem)}`,
          BODY_STYLE,
        ),
      ],
      gapAfter: question.kind === 'problem' ? WORKING_SPACE : QUESTION_GAP,
    })),
  );
}

function createAnswerBlocks(sections: PracticePaper['sections']): Block[] {
  return sections
    .flatMap((section) => section.questions)
    .map(({ answer, analysis }, index) => ({
      lines: [
        ...createLines(`第${index + 1}题：${answer}`, HEADING_STYLE),
        ...createLines(analysis, BODY_STYLE),
      ],
      gapAfter: LINE_GAP,
    }));
}

function measureHeight(lines: Box[]): number {
  return lines.reduce((sum, line) => sum + line.ascent + line.descent + LINE_GAP, 0);
}

/** Draws lines downwards from `top`, and returns the position below them. */
function drawLines(document: PDFKit.PDFDocument, lines: Box[], top: number): number {
  let y = top;
  for (const line of lines) {
    line.drawAt(document, MARGIN, y + line.ascent);
    y += measureHeight([line]);
  }
  return y;
}

/** Draws `blocks` on new pages, each headed by `title` because it prints as a separate strip. */
function drawPages(document: PDFKit.PDFDocument, title: string, blocks: Block[]): void {
  const addPage = (text: string, style: TextStyle) =>
    drawLines(document.addPage(), [...createLines(text, style), RULE], MARGIN);
  let y = addPage(title, TITLE_STYLE);
  for (const { lines, gapAfter } of blocks) {
    if (y + measureHeight(lines) > PAGE_HEIGHT - MARGIN) {
      y = addPage(`${title}（续）`, RUNNING_TITLE_STYLE);
    }
    y = drawLines(document, lines, y) + gapAfter;
  }
}

/** Typesets a paper's questions, then its answers from a new page. */
export async function buildPaperPdf(title: string, sections: PracticePaper['sections']) {
  const document = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    autoFirstPage: false,
    bufferPages: true,
    info: { Title: title },
  });
  registerFonts(document);
  const nameBlock = { lines: createLines(NAME_LINE, BODY_STYLE), gapAfter: QUESTION_GAP };
  drawPages(document, title, [nameBlock, ...createQuestionBlocks(sections)]);
  drawPages(document, '参考答案', createAnswerBlocks(sections));
  const pageCount = document.bufferedPageRange().count;
  document.end();
  return { pdf: await buffer(document), pageCount };
}
