import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { PracticePaper } from './practicePapers.js';
import type { Box } from './typesetting/box.js';
import { breakLines } from './typesetting/breakLines.js';
import { registerFonts, type TextStyle } from './typesetting/textBoxes.js';

// A4 in points. A column is 16 characters wide, as a strip is, so its lines print unchanged.
const PAGE_HEIGHT = 842;
const VERTICAL_MARGIN = 44;
const COLUMN_X_POSITIONS = [36, 319];
export const COLUMN_WIDTH = 240;

export const BODY_STYLE: TextStyle = { fontSize: 15 };
const HEADING_STYLE: TextStyle = { fontSize: 15, isBold: true };
const TITLE_STYLE: TextStyle = { fontSize: 18, isBold: true };
const LINE_GAP = 6;
const BLOCK_GAP = 10;
const WORKING_SPACE = 36;

const NAME_LINE = '姓名：__________　得分：______';

/** Lines that stay in one column. */
interface Block {
  lines: Box[];
  gapAfter: number;
}

function createBlock(text: string, style: TextStyle, gapAfter = BLOCK_GAP): Block {
  return { lines: breakLines(text, style, COLUMN_WIDTH), gapAfter };
}

/** Lengthens blanks, so that an answer fits in them on the strip. */
function widenBlanks(stem: string): string {
  return stem.replace(/_{4,}/g, '_'.repeat(7));
}

function createQuestionBlocks(sections: PracticePaper['sections']): Block[] {
  const allQuestions = sections.flatMap((section) => section.questions);
  return sections.flatMap(({ heading, questions }) =>
    questions.map((question, index) => {
      const text = `${allQuestions.indexOf(question) + 1}. ${widenBlanks(question.stem)}`;
      const gapAfter = question.kind === 'problem' ? WORKING_SPACE : BLOCK_GAP;
      const block = createBlock(text, BODY_STYLE, gapAfter);
      if (index === 0) block.lines.unshift(...createBlock(heading, HEADING_STYLE).lines);
      return block;
    }),
  );
}

function createAnswerBlocks(sections: PracticePaper['sections']): Block[] {
  return sections
    .flatMap((section) => section.questions)
    .map(({ answer, analysis }, index) => ({
      lines: [
        ...createBlock(`${index + 1}. ${answer}`, HEADING_STYLE).lines,
        ...createBlock(analysis, BODY_STYLE).lines,
      ],
      gapAfter: LINE_GAP,
    }));
}

/** Draws blocks from the top of a new page, column by column. Returns the pages that it added. */
function drawPages(document: PDFKit.PDFDocument, blocks: Block[]): number {
  let columnIndex = -1;
  let y = Infinity;
  for (const { lines, gapAfter } of blocks) {
    const height = lines.reduce((sum, line) => sum + line.ascent + line.descent + LINE_GAP, 0);
    if (y + height > PAGE_HEIGHT - VERTICAL_MARGIN) {
      columnIndex += 1;
      y = VERTICAL_MARGIN;
      if (columnIndex % COLUMN_X_POSITIONS.length === 0) document.addPage();
    }
    const x = COLUMN_X_POSITIONS[columnIndex % COLUMN_X_POSITIONS.length] ?? 0;
    for (const line of lines) {
      line.drawAt(document, x, y + line.ascent);
      y += line.ascent + line.descent + LINE_GAP;
    }
    y += gapAfter;
  }
  return Math.floor(columnIndex / COLUMN_X_POSITIONS.length) + 1;
}

/** Typesets a paper's questions, then its answers from a new page. */
export async function buildPaperPdf(title: string, sections: PracticePaper['sections']) {
  const document = new PDFDocument({ size: 'A4', autoFirstPage: false, info: { Title: title } });
  registerFonts(document);
  const questionPageCount = drawPages(document, [
    createBlock(title, TITLE_STYLE),
    createBlock(NAME_LINE, BODY_STYLE),
    ...createQuestionBlocks(sections),
  ]);
  const answerPageCount = drawPages(document, [
    createBlock('参考答案', TITLE_STYLE),
    ...createAnswerBlocks(sections),
  ]);
  document.end();
  return { pdf: await buffer(document), pageCount: questionPageCount + answerPageCount };
}
