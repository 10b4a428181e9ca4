// Reads the codes that headings, paragraphs and list items explain.
import { splitSentences } from '../splitSentences.js';
import {
  DISPLAY_CUE_PATTERN,
  EXPLANATION_LABEL_PATTERN,
  FAULT_SYMPTOM_PATTERN,
  FAULT_TOPIC_PATTERN,
} from './codeContext.js';
import { findCodesInText, splitLeadingCodes } from './codesInText.js';
import { classifyCode, hasErrorPrefix, normalizeCode } from './codeSyntax.js';
import { convertBlock } from './passageBlocks.js';

const MAX_BODY_LENGTH = 900;
const MAX_BODY_BLOCK_COUNT = 16;
const MAX_SERIES_DISTANCE = 8;
const MAX_TITLE_LENGTH = 70;
const MAX_MENTION_SENTENCE_COUNT = 4;
const MAX_CUE_DISTANCE = 55;
const INDENT_TOLERANCE = 0.004;
const INLINE_LABEL_PATTERN = /(?<=[.;,]|[a-zà-ÿ]:)\s+(?=[A-Z]{1,3}[-:. ]?\d{1,3}\s?[:=–-]\s)/;
const POSSIBLE_CODE_PATTERN = /\d|["“„«‘]|[A-Za-z][A-Z]\b/;
const SENTENCE_END_PATTERN = /[.!]$/;

function isFaultLead({ codes, explanation, isPunctuated }, block) {
  if (codes.every((code) => classifyCode(code) === 'number')) return true;
  if (codes.every(hasErrorPrefix)) {
    return (
      block.isInFaultSection ||
      FAULT_SYMPTOM_PATTERN.test(explanation) ||
      (isPunctuated && normalizeCode(codes[0]).startsWith('E'))
    );
  }
  if (codes.some((code) => classifyCode(code) === 'mixed')) {
    return (
      block.isInCodeSection ||
      (block.isInFaultSection && (isPunctuated || block.type === 'heading')) ||
      (isPunctuated && FAULT_TOPIC_PATTERN.test(explanation))
    );
  }
  const standsOut = isPunctuated || explanation === '' || FAULT_TOPIC_PATTERN.test(explanation);
  return standsOut && (block.isInCodeSection || (block.isInFaultSection && isPunctuated));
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
  return codes.length > 0 && !isSentence ? { codes, explanation: text, isTitle: true } : null;
}

function sharesCode(codes, otherCodes) {
  return otherCodes.some((otherCode) =>
    codes.some((code) => normalizeCode(code) === normalizeCode(otherCode)),
  );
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

/** Returns the blocks after blocks[leadIndex] that still explain `lead`. They end before any other code. */
function collectBody(blocks, leadIndex, lead, codesByBlock) {
  const leadBlock = blocks[leadIndex];
  const followingBlocks = blocks.slice(leadIndex + 1, leadIndex + 1 + MAX_BODY_BLOCK_COUNT);
  const nextIndex = followingBlocks.findIndex(
    (block) => codesByBlock.has(block) && !sharesCode(lead.codes, codesByBlock.get(block)),
  );
  const isInSeries = nextIndex !== -1 && nextIndex <= MAX_SERIES_DISTANCE;
  const body = [];
  let length = 0;
  for (const block of nextIndex === -1 ? followingBlocks : followingBlocks.slice(0, nextIndex)) {
    const isEmpty =
      body.length === 0 && (lead.explanation === '' || lead.isTitle || lead.explanation.endsWith(':'));
    const followsLabel =
      body.length > 0 &&
      EXPLANATION_LABEL_PATTERN.exec(body[body.length - 1].text)?.[0] === body[body.length - 1].text;
    if (length > MAX_BODY_LENGTH || block.pageNumber > leadBlock.pageNumber + 1) break;
    if (!continuesBody(block, leadBlock, { isInSeries, isEmpty: isEmpty || followsLabel })) break;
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

function findDisplayedCodes(sentence) {
  if (!DISPLAY_CUE_PATTERN.test(sentence)) return [];
  return findCodesInText(sentence).filter((code) => {
    const index = sentence.indexOf(code);
    return DISPLAY_CUE_PATTERN.test(
      sentence.slice(Math.max(0, index - MAX_CUE_DISTANCE), index + MAX_CUE_DISTANCE),
    );
  });
}

/** Returns { codes, explanation } for each sentence that says that a code is displayed. */
function readMentions(text) {
  if (!DISPLAY_CUE_PATTERN.test(text)) return [];
  const sentences = splitSentences(text).map((sentence) => ({
    sentence,
    codes: findDisplayedCodes(sentence),
  }));
  return sentences.flatMap(({ codes }, index) => {
    if (codes.length === 0) return [];
    const isNeighbor = (other) => other.codes.length > 0 && !sharesCode(codes, other.codes);
    const following = sentences.slice(index, index + MAX_MENTION_SENTENCE_COUNT);
    const endIndex = following.findIndex(isNeighbor);
    const previous = index > 0 && !sentences.some(isNeighbor) ? [sentences[index - 1]] : [];
    const quoted = [...previous, ...(endIndex === -1 ? following : following.slice(0, endIndex))];
    return [
      {
        codes,
        explanation: quoted
          .map(({ sentence }) => sentence)
          .join('')
          .trim(),
      },
    ];
  });
}

function readMentionEntries(blocks, index, codesByBlock) {
  const block = blocks[index];
  return readMentions(block.cells?.join('. ').replaceAll('\n', ' ') ?? block.text).map((mention) => {
    const body = mention.explanation.endsWith(':') ? collectBody(blocks, index, mention, codesByBlock) : [];
    return createEntry('mention', mention.codes, mention.explanation, [block, ...body]);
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
