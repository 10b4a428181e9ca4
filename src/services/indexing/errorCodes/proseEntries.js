// Reads the codes that headings, paragraphs and list items explain.

import {
  DISPLAY_CUE_PATTERN,
  EXPLANATION_LABEL_PATTERN,
  FAULT_SYMPTOM_PATTERN,
  FAULT_TOPIC_PATTERN,
} from './codeContext.js';
import { readMentions } from './codeMentions.js';
import { findCodesInText, removeNumbering, splitLeadingCodes } from './codesInText.js';
import { classifyCode, hasErrorPrefix, sharesCode } from './codeSyntax.js';
import { convertBlock } from './passageBlocks.js';

const MAX_BODY_LENGTH = 900;
const MAX_BODY_BLOCK_COUNT = 16;
const MAX_SERIES_DISTANCE = 8;
const MAX_TITLE_LENGTH = 70;
const MAX_INTRODUCTION_BLOCK_COUNT = 3;
const CONDITION_PATTERN = /,|\b(?:if|when|while|wenn|bei|falls|si|lorsque|quand)\b/i;
const INDENT_TOLERANCE = 0.004;
const INLINE_LABEL_PATTERN = /(?<=[a-zà-ÿ)][.;,:])\s+(?=[A-Z]{1,3}[-:. ]?\d{1,3}(?:\s?[:=–-]\s| means ))/;
const POSSIBLE_CODE_PATTERN = /\d|["“„«‘]|[A-Za-z][A-Z]\b/;
const KEY_NAME_PATTERN = /^F\d$/;
const SENTENCE_END_PATTERN = /[.!]$/;

/** The less a label looks like an error code, the more its surroundings must say that it is one. */
function isFaultLead({ codes, explanation, isPunctuated }, block) {
  const isMarked = isPunctuated || block.type === 'heading';
  if (codes.every((code) => classifyCode(code) === 'number')) return true;
  if (codes.every(hasErrorPrefix)) {
    // F1 can also be a key or a fuse.
    const isUnambiguous = isMarked && !KEY_NAME_PATTERN.test(codes[0]);
    return isUnambiguous || block.isInFaultSection || FAULT_SYMPTOM_PATTERN.test(explanation);
  }
  const namesFault = FAULT_TOPIC_PATTERN.test(explanation);
  if (codes.some((code) => classifyCode(code) === 'mixed')) {
    return block.isInCodeSection || (isMarked && (block.isInFaultSection || namesFault));
  }
  if (block.isInCodeSection) return isPunctuated || explanation === '' || namesFault;
  return block.isInFaultSection && isPunctuated;
}

/** Returns { codes, explanation } if `text` opens with a code, or is a title that names one. */
function readLead(text, block) {
  const lead = splitLeadingCodes(text);
  if (lead && isFaultLead(lead, block)) return lead;
  const isTitle = text.length <= MAX_TITLE_LENGTH && (block.type === 'heading' || block.isInFaultSection);
  if (!isTitle) return null;
  const hasCue = DISPLAY_CUE_PATTERN.test(text) && (block.isInFaultSection || FAULT_TOPIC_PATTERN.test(text));
  const codes = findCodesInText(text).filter(
    (code) => hasCue || (block.isInFaultSection && hasErrorPrefix(code)),
  );
  const isSentence = block.type !== 'heading' && !hasCue && SENTENCE_END_PATTERN.test(text);
  return codes.length > 0 && !isSentence
    ? { codes, explanation: removeNumbering(text), isTitle: true }
    : null;
}

function continuesBody(block, leadBlock, { isInSeries, isEmpty }) {
  if (block.type === 'heading') {
    return (
      EXPLANATION_LABEL_PATTERN.test(block.text) ||
      (leadBlock.type === 'heading' && block.level > leadBlock.level)
    );
  }
  if (leadBlock.type === 'heading' || isEmpty || EXPLANATION_LABEL_PATTERN.test(block.text)) return true;
  if (block.type === 'tableRow') return false;
  const isIndented = block.box.x > leadBlock.box.x + INDENT_TOLERANCE;
  if (leadBlock.type === 'listItem') return isIndented;
  return isInSeries || isIndented || block.type === 'listItem';
}

/** In a series of codes, each has the blocks up to the next one. The last has as many as the one before it. */
function measureSeriesBodyLength(blocks, leadIndex, nextIndex, codesByBlock) {
  if (nextIndex !== -1 && nextIndex <= MAX_SERIES_DISTANCE) return nextIndex;
  const previousBlocks = blocks.slice(Math.max(0, leadIndex - MAX_SERIES_DISTANCE), leadIndex).reverse();
  return Math.max(
    0,
    previousBlocks.findIndex((block) => codesByBlock.has(block)),
  );
}

/** Returns the blocks after blocks[leadIndex] that still explain `lead`. They end before any other code. */
function collectBody(blocks, leadIndex, lead, codesByBlock) {
  const leadBlock = blocks[leadIndex];
  const followingBlocks = blocks.slice(leadIndex + 1, leadIndex + 1 + MAX_BODY_BLOCK_COUNT);
  const nextIndex = followingBlocks.findIndex(
    (block) => codesByBlock.has(block) && !sharesCode(lead.codes, codesByBlock.get(block)),
  );
  const seriesBodyLength = measureSeriesBodyLength(blocks, leadIndex, nextIndex, codesByBlock);
  const body = [];
  let length = 0;
  for (const block of nextIndex === -1 ? followingBlocks : followingBlocks.slice(0, nextIndex)) {
    const isEmpty =
      body.length === 0 && (lead.explanation === '' || lead.isTitle || lead.explanation.endsWith(':'));
    const followsLabel =
      body.length > 0 &&
      EXPLANATION_LABEL_PATTERN.exec(body[body.length - 1].text)?.[0] === body[body.length - 1].text;
    if (length > MAX_BODY_LENGTH || block.pageNumber > leadBlock.pageNumber + 1) break;
    if (
      !continuesBody(block, leadBlock, {
        isInSeries: body.length < seriesBodyLength,
        isEmpty: isEmpty || followsLabel,
      })
    )
      break;
    body.push(block);
    length += block.text.length;
  }
  return body;
}

function createEntry(source, codes, text, sourceBlocks) {
  const leadBlocks = text === '' ? [] : [{ type: 'paragraph', text }];
  return {
    codes,
    source,
    blocks: [...leadBlocks, ...sourceBlocks.slice(1).flatMap(convertBlock)],
    sourceBlocks,
  };
}

/** A bare "The display shows L" means something only with the steps before it, and their heading. */
function collectIntroduction(blocks, index, codesByBlock) {
  const introduction = [];
  for (const block of blocks.slice(Math.max(0, index - MAX_INTRODUCTION_BLOCK_COUNT), index).reverse()) {
    const isOtherTopic =
      codesByBlock.has(block) || block.type === 'tableRow' || readMentions(block).length > 0;
    if (isOtherTopic || block.pageNumber !== blocks[index].pageNumber) break;
    introduction.unshift(block);
    if (block.type === 'heading') break;
  }
  return introduction;
}

function readMentionEntries(blocks, index, codesByBlock) {
  const block = blocks[index];
  return readMentions(block).map((mention) => {
    const body = mention.explanation.endsWith(':') ? collectBody(blocks, index, mention, codesByBlock) : [];
    const entry = createEntry('mention', mention.codes, mention.explanation, [block, ...body]);
    const isBare =
      body.length === 0 &&
      block.type !== 'tableRow' &&
      mention.explanation.length <= MAX_TITLE_LENGTH &&
      !CONDITION_PATTERN.test(mention.explanation);
    const introduction = isBare ? collectIntroduction(blocks, index, codesByBlock) : [];
    return {
      ...entry,
      blocks: [...introduction.flatMap(convertBlock), ...entry.blocks],
      sourceBlocks: [...entry.sourceBlocks, ...introduction],
    };
  });
}

/** Returns { codes, source, blocks, sourceBlocks } for the codes in `blocks` that `tableEntries` do not hold. */
export function readProseEntries(blocks, tableEntries) {
  const codesByBlock = new Map(tableEntries.map((entry) => [entry.sourceBlocks[0], entry.codes]));
  const candidateIndexes = blocks
    .map((_, index) => index)
    .filter((index) => !codesByBlock.has(blocks[index]) && POSSIBLE_CODE_PATTERN.test(blocks[index].text));
  const leadsByIndex = new Map();
  for (const index of candidateIndexes.filter((candidate) => blocks[candidate].type !== 'tableRow')) {
    const block = blocks[index];
    const leads = block.text
      .split(INLINE_LABEL_PATTERN)
      .map((text) => readLead(text, block))
      .filter(Boolean);
    if (leads.length === 0) continue;
    leadsByIndex.set(index, leads);
    codesByBlock.set(block, leads[0].codes);
  }

  return candidateIndexes
    .flatMap((index) => {
      const leads = leadsByIndex.get(index);
      if (!leads) return readMentionEntries(blocks, index, codesByBlock);
      return leads.map((lead, leadIndex) => {
        const body = leadIndex === leads.length - 1 ? collectBody(blocks, index, lead, codesByBlock) : [];
        return createEntry('definition', lead.codes, lead.explanation, [blocks[index], ...body]);
      });
    })
    .filter((entry) => entry.blocks.length > 0);
}
