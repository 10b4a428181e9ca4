import { foldText } from '../foldText.js';
import { splitSentences } from './splitSentences.js';

const MAX_CHUNK_LENGTH = 800;
const STEP_MARKER_PATTERN = /\d/;
// Tested against folded headings and column headers.
const TROUBLESHOOTING_PATTERN =
  /troublesho|problem|symptom|\bcauses?\b|\bfaults?\b|malfunction|remed|solution|not work|what to do|before (you )?call|storung|ursache|abhilfe|fehler|was tun|depannage|anomalie|\bpannes?\b|que faire|\bcausa/;

export function isStep(block) {
  return block.type === 'listItem' && STEP_MARKER_PATTERN.test(block.marker ?? '');
}

/** Groups consecutive items so that no group's total length exceeds MAX_CHUNK_LENGTH, unless one item does. */
function groupByLength(items, getLength) {
  const groups = [];
  let length = Infinity;
  for (const item of items) {
    length += getLength(item);
    if (length > MAX_CHUNK_LENGTH) {
      groups.push([]);
      length = getLength(item);
    }
    groups.at(-1).push(item);
  }
  return groups;
}

function splitLongBlock(block) {
  if (block.text.length <= MAX_CHUNK_LENGTH) return block;
  return groupByLength(splitSentences(block.text), (sentence) => sentence.length).map((sentences, index) => ({
    ...block,
    ...(index > 0 && { type: 'paragraph', marker: undefined }),
    text: sentences.join('').trim(),
  }));
}

/** Returns runs of blocks that share a page and headings. Each table row is a run of its own. */
function splitRuns(pages) {
  const runs = [];
  let headings = [];
  let sectionNumber = 0;
  for (const page of pages) {
    let run = null;
    for (const block of page.blocks) {
      if (block.type === 'heading') {
        headings = [...headings.filter((heading) => heading.level < block.level), block];
        sectionNumber += 1;
        run = null;
        continue;
      }
      if (run === null || block.type === 'tableRow' || run.blocks[0].type === 'tableRow') {
        run = { page, sectionNumber, headings: headings.map((heading) => heading.text), blocks: [] };
        runs.push(run);
      }
      run.blocks.push(block);
    }
  }
  return runs;
}

function getChunkKind(page, blocks) {
  if (page.isNavigationPage) return 'navigation';
  if (blocks[0].type === 'tableRow') return 'tableRow';
  return blocks.some(isStep) ? 'steps' : 'text';
}

/** Splits structured pages into chunks of about MAX_CHUNK_LENGTH characters that never cross a heading or page. */
export function createChunks(structuredPages) {
  return splitRuns(structuredPages).flatMap(({ page, sectionNumber, headings, blocks }) => {
    const isTableRow = blocks[0].type === 'tableRow';
    const groups = isTableRow
      ? [blocks]
      : groupByLength(blocks.flatMap(splitLongBlock), (block) => block.text.length);
    return groups.map((group) => ({
      pageNumber: page.pageNumber,
      language: page.language,
      sectionNumber,
      kind: getChunkKind(page, group),
      isTroubleshooting: TROUBLESHOOTING_PATTERN.test(
        foldText([...headings, ...(group[0].columnHeaders ?? [])].join(' ')),
      ),
      heading: headings.at(-1) ?? null,
      parentHeadings: headings.slice(0, -1),
      blocks: group,
    }));
  });
}
