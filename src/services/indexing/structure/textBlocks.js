import { isCodeLine } from '../errorCodes/codeSyntax.js';
import { getLast, uniteBoxes } from './geometry.js';
import { groupIntoParagraphs, isLabelLine, joinParagraphText, measureExtraGap } from './paragraphs.js';
import {
  HAZARD_PATTERN,
  LOWER_CASE_START_PATTERN,
  NOTE_LABEL_PATTERN,
  SECTION_NUMBER_PATTERN,
  WARNING_LABEL_PATTERN,
  WORD_PATTERN,
} from './vocabulary.js';

const MAX_HEADING_LENGTH = 110;
const MAX_HEADING_LINE_COUNT = 3;
const MAX_PLAIN_HEADING_LENGTH = 50;
const MIN_LARGE_SIZE_RATIO = 1.12;
const MIN_HEADING_SIZE_RATIO = 0.94;
// The smallest size, relative to the body text, of levels 1, 2 and 3. Smaller headings are level 4.
const LEVEL_SIZE_RATIOS = [1.65, 1.27, 1.08];
// Gaps are in font sizes beyond the leading.
const MIN_GAP_ABOVE_PLAIN_HEADING = 0.5;
const MAX_GAP_BELOW_PLAIN_HEADING = 1.2;
const GAP_TOLERANCE = 0.2;
const MAX_WARNING_GAP = 0.9;
const MAX_WARNING_TITLE_COUNT = 2;
const MAX_WARNING_BLOCK_COUNT = 8;

const CLOSED_SENTENCE_PATTERN = /(?:[^.]\.|[,;。])$/;
const CAPITALS_PATTERN = /^[^a-zß-ÿ]*[A-ZÀ-Þ]{4}[^a-zß-ÿ]*$/;
const PLAIN_TITLE_PATTERN = /^(?:\d{1,2} )?[A-ZÀ-Þ][^:=]*[a-zß-ÿ)?]$/;

function isEmphasized({ lines }, next, style) {
  return lines.every((line) => !style.bodyFonts.includes(line.font)) && next?.lines[0].font !== lines[0].font;
}

function isPlainTitle({ lines, text, gapAbove }) {
  return (
    lines.length === 1 &&
    text.length <= MAX_PLAIN_HEADING_LENGTH &&
    PLAIN_TITLE_PATTERN.test(text) &&
    gapAbove >= MIN_GAP_ABOVE_PLAIN_HEADING
  );
}

/** Without font hints, a short line with space above and text close below is taken for a heading. */
function isPlainHeading(paragraph, next) {
  return (
    isPlainTitle(paragraph) &&
    next.gapAbove <= Math.min(paragraph.gapAbove + GAP_TOLERANCE, MAX_GAP_BELOW_PLAIN_HEADING) &&
    (next.lines[0].marker !== null || next.text.length > paragraph.text.length)
  );
}

function isUpperCaseSentence({ text, gapAbove }) {
  return CAPITALS_PATTERN.test(text) && text.includes(' ') && gapAbove >= MIN_GAP_ABOVE_PLAIN_HEADING;
}

function isHeading(paragraph, next, style) {
  const { lines, text } = paragraph;
  const [{ size, marker }] = lines;
  if (text.length > MAX_HEADING_LENGTH || lines.length > MAX_HEADING_LINE_COUNT) return false;
  if (!WORD_PATTERN.test(text) && !isCodeLine(text)) return false;
  if (isLabelLine(lines[0]) || WARNING_LABEL_PATTERN.test(text) || HAZARD_PATTERN.test(text)) return false;
  if (size < MIN_HEADING_SIZE_RATIO * style.bodySize && !SECTION_NUMBER_PATTERN.test(text)) return false;
  const isLarge = size >= MIN_LARGE_SIZE_RATIO * style.bodySize && next?.lines[0].size !== size;
  if (CLOSED_SENTENCE_PATTERN.test(text)) {
    // Troubleshooting lists state each problem as an emphasized or upper-case sentence above its remedies.
    const headsBullets = marker === null && next?.lines[0].marker === '•';
    if (headsBullets && isUpperCaseSentence(paragraph) && !CAPITALS_PATTERN.test(next.text)) return true;
    return (
      (headsBullets || SECTION_NUMBER_PATTERN.test(text)) &&
      lines.length === 1 &&
      isEmphasized(paragraph, next, style)
    );
  }
  if (isLarge || SECTION_NUMBER_PATTERN.test(text)) return true;
  if (LOWER_CASE_START_PATTERN.test(text) && !isCodeLine(text)) return false;
  if (size >= MIN_LARGE_SIZE_RATIO * style.bodySize && marker === null) return true;
  if (!next)
    return (
      marker === null &&
      paragraph.precedesTable &&
      (isEmphasized(paragraph, next, style) || isPlainTitle(paragraph))
    );
  if (marker === '•') return next.lines[0].marker !== marker && isEmphasized(paragraph, next, style);
  if (marker !== null) {
    const headsText =
      style.isRecognized &&
      next.lines[0].marker?.slice(-1) !== marker.slice(-1) &&
      isPlainHeading(paragraph, next);
    return headsText || isEmphasized(paragraph, next, style);
  }
  if (isEmphasized(paragraph, next, style)) return true;
  if (CAPITALS_PATTERN.test(text))
    return lines.length < MAX_HEADING_LINE_COUNT && !CAPITALS_PATTERN.test(next.text);
  return isPlainHeading(paragraph, next);
}

function computeHeadingLevel({ lines, text }, style) {
  const sizeRatio = lines[0].size / Math.max(style.manualBodySize ?? 0, style.bodySize);
  const sizeLevel = 1 + LEVEL_SIZE_RATIOS.filter((minRatio) => sizeRatio < minRatio).length;
  const numberDepth = SECTION_NUMBER_PATTERN.exec(text)?.[0].split('.').filter(Boolean).length;
  return numberDepth ?? sizeLevel;
}

function createBlock(paragraph, next, style) {
  const { lines, text } = paragraph;
  const { marker } = lines[0];
  const box = uniteBoxes(lines.map((line) => line.box));
  if (isHeading(paragraph, next, style)) {
    const title = marker === null || marker === '•' ? text : `${marker} ${text}`;
    return {
      type: 'heading',
      text: title,
      box,
      level: computeHeadingLevel(paragraph, style),
      isWarning: false,
    };
  }
  if (marker !== null) return { type: 'listItem', text, box, marker, isWarning: false };
  return { type: 'paragraph', text, box, isWarning: false };
}

function continuesWarning(block, paragraph, previous, warningBlockCount) {
  if (previous.isLabel) return true;
  if (block.type === 'heading' || NOTE_LABEL_PATTERN.test(block.text)) return false;
  if (warningBlockCount >= MAX_WARNING_BLOCK_COUNT || paragraph.gapAbove > MAX_WARNING_GAP) return false;
  if (block.type === 'listItem') return block.marker === '•';
  // Plain text continues a warning only below its title, such as "Risk of burns".
  return (
    previous.lines[0].marker === null &&
    previous.text.length <= MAX_PLAIN_HEADING_LENGTH &&
    warningBlockCount <= MAX_WARNING_TITLE_COUNT
  );
}

/** Flags each block that opens with a signal word, and the blocks that belong to it. */
function markWarnings(blocks, paragraphs) {
  let warningBlockCount = 0;
  blocks.forEach((block, index) => {
    const opensWarning = WARNING_LABEL_PATTERN.test(block.text) || HAZARD_PATTERN.test(block.text);
    block.isWarning =
      opensWarning ||
      (warningBlockCount > 0 &&
        continuesWarning(block, paragraphs[index], paragraphs[index - 1], warningBlockCount));
    warningBlockCount = block.isWarning ? warningBlockCount + 1 : 0;
    if (block.isWarning && block.type === 'heading') {
      block.type = 'paragraph';
      delete block.level;
    }
  });
}

/** Moves a label that stands alone ("WARNING", "Note") into the paragraph that it introduces. */
function attachLabels(blocks, paragraphs) {
  const attachedBlocks = [];
  blocks.forEach((block, index) => {
    if (block.type !== 'paragraph' || !paragraphs[index - 1]?.isLabel || paragraphs[index].isLabel) {
      attachedBlocks.push(block);
      return;
    }
    const label = attachedBlocks.pop();
    const separator = WORD_PATTERN.test(label.text.slice(-2)) ? ': ' : ' ';
    attachedBlocks.push({
      ...block,
      text: label.text + separator + block.text,
      box: uniteBoxes([label.box, block.box]),
    });
  });
  return attachedBlocks;
}

/** Converts one column of text to heading, paragraph and listItem blocks. */
export function readTextBlocks(lines, style, precedesTable) {
  const paragraphs = groupIntoParagraphs(lines, style).map((paragraphLines, index, allLines) => ({
    lines: paragraphLines,
    text: joinParagraphText(paragraphLines, style.compounds),
    gapAbove:
      index === 0 ? Infinity : measureExtraGap(getLast(allLines[index - 1]), paragraphLines[0], style),
    isLabel: isLabelLine(paragraphLines[0]),
    precedesTable,
  }));
  const blocks = paragraphs.map((paragraph, index) => createBlock(paragraph, paragraphs[index + 1], style));
  markWarnings(blocks, paragraphs);
  return attachLabels(blocks, paragraphs);
}
