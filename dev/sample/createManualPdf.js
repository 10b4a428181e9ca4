import { PDFDocument, rgb, StandardFonts } from 'pdf-lib/cjs/index.js';
import { drawBlock } from './drawBlock.js';
import { ILLUSTRATIONS } from './illustrations.js';
import { createPageWriter, MARGIN, PAGE_HEIGHT, PAGE_WIDTH } from './pageWriter.js';

const WHITE = rgb(1, 1, 1);
const FOOTER_COLOR = rgb(0.45, 0.45, 0.48);
const FOOTER_TOP = PAGE_HEIGHT - 24;
const FIRST_BLOCK_TOP = 56;
const CONTENTS_ROW_HEIGHT = 25;
// The cover and the contents come first.
const FIRST_CHAPTER_PAGE = 3;

function drawCover(writer, manual) {
  const color = rgb(...manual.color);
  writer.drawRectangle({ x: 0, top: 0, width: PAGE_WIDTH, height: 190, color });
  writer.drawText(manual.brand.toUpperCase(), { top: 28, size: 15, weight: 'bold', color: WHITE });
  writer.drawText(manual.productName, { top: 104, size: 28, weight: 'bold', color: WHITE });
  writer.drawText(`${manual.title} ${manual.model}`, { top: 144, size: 14, color: WHITE });
  for (const path of ILLUSTRATIONS[manual.illustration]) {
    writer.drawPath(path, { x: 100, top: 235, borderColor: color, borderWidth: 2.5 });
  }
  writer.drawText(manual.coverNote, { top: 466 });
}

function drawTitle(writer, title) {
  writer.drawText(title, { top: MARGIN, size: 17, weight: 'bold' });
}

function drawTextAtEnd(writer, text, options) {
  writer.drawText(text, { ...options, x: PAGE_WIDTH - MARGIN - writer.measureText(text, options) });
}

function drawContents(writer, manual) {
  drawTitle(writer, manual.contentsTitle);
  manual.chapters.forEach((chapter, index) => {
    const top = FIRST_BLOCK_TOP + index * CONTENTS_ROW_HEIGHT;
    writer.drawText(chapter.title, { top });
    drawTextAtEnd(writer, String(FIRST_CHAPTER_PAGE + index), { top });
    writer.drawPath(`M${MARGIN} 18 H${PAGE_WIDTH - MARGIN}`, {
      x: 0,
      top,
      borderColor: FOOTER_COLOR,
      borderWidth: 0.2,
    });
  });
}

export function drawChapter(writer, chapter) {
  drawTitle(writer, chapter.title);
  const bottom = chapter.blocks.reduce((top, block) => drawBlock(writer, block, top), FIRST_BLOCK_TOP);
  if (bottom > FOOTER_TOP)
    throw new Error(`chapter "${chapter.title}" ends at ${bottom}, past ${FOOTER_TOP}`);
}

function drawFooter(writer, manual, pageNumber) {
  const options = { top: FOOTER_TOP, size: 8, color: FOOTER_COLOR };
  writer.drawText(`${manual.brand} ${manual.model}`, options);
  drawTextAtEnd(writer, String(pageNumber), options);
}

/** Returns the PDF bytes of an entry of SAMPLE_MANUALS: a cover, a contents page, and one page per chapter. */
export async function createManualPdf(sampleManual) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const fonts = {
    regular: await pdf.embedFont(StandardFonts.Helvetica),
    bold: await pdf.embedFont(StandardFonts.HelveticaBold),
  };

  function addPage() {
    return createPageWriter(pdf.addPage([PAGE_WIDTH, PAGE_HEIGHT]), fonts);
  }

  function addNumberedPage(drawContent) {
    const writer = addPage();
    drawContent(writer);
    drawFooter(writer, sampleManual, pdf.getPageCount());
  }

  drawCover(addPage(), sampleManual);
  addNumberedPage((writer) => drawContents(writer, sampleManual));
  for (const chapter of sampleManual.chapters) addNumberedPage((writer) => drawChapter(writer, chapter));
  return pdf.save();
}
