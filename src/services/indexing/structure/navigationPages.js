import { computeShare, groupIntoLevels } from './geometry.js';
import { WORD_PATTERN } from './vocabulary.js';

const TITLE_PATTERN =
  /^(?:(?:table of )?contents?|index|inhalt(?:sverzeichnis|sübersicht)?|(?:stich|schlag)wortverzeichnis|sommaire|table des matières|contenu|[ií]ndice|contenido)$/i;
const LEADER_PATTERN = /(?:[.·…_] ?){4}/;
const PAGE_REFERENCE_PATTERN = /(?:^|[\s.…])(\d{1,3})$/;
const MIN_ENTRY_COUNT = 5;
const MIN_ENTRY_SHARE = 0.45;
const MIN_UNTITLED_ENTRY_COUNT = 10;
const MIN_ASCENDING_SHARE = 0.85;
const MIN_INDEX_ENTRY_COUNT = 30;
const MIN_ALPHABETICAL_SHARE = 0.8;
const MAX_PAGE_REFERENCE_LENGTH = 4;

function isMostlyAscending(values, minShare) {
  return computeShare(values.slice(1), (value, index) => value >= values[index]) >= minShare;
}

/** Returns the lines that end in a page number, or have one to their right, as { line, text, pageNumber }. */
function listEntries(lines) {
  return groupIntoLevels(lines).flatMap((level) =>
    level.flatMap((line, index) => {
      const match = PAGE_REFERENCE_PATTERN.exec(line.text.slice(-MAX_PAGE_REFERENCE_LENGTH));
      const titleLine = WORD_PATTERN.test(line.text) ? line : level[index - 1];
      if (!match || !titleLine || !WORD_PATTERN.test(titleLine.text)) return [];
      return [{ order: titleLine.order, text: titleLine.text.toLowerCase(), pageNumber: Number(match[1]) }];
    }),
  );
}

/** Tells whether a page is mainly a table of contents or an index. */
export function isNavigationPage(lines) {
  const entries = listEntries(lines).sort((first, second) => first.order - second.order);
  const textLineCount = lines.filter((line) => WORD_PATTERN.test(line.text)).length;
  if (entries.length < MIN_ENTRY_COUNT || entries.length < MIN_ENTRY_SHARE * textLineCount) return false;
  if (lines.some((line) => TITLE_PATTERN.test(line.text))) return true;
  if (
    entries.length >= MIN_INDEX_ENTRY_COUNT &&
    isMostlyAscending(
      entries.map((entry) => entry.text),
      MIN_ALPHABETICAL_SHARE,
    )
  ) {
    return true;
  }
  const hasLeaders = lines.filter((line) => LEADER_PATTERN.test(line.text)).length >= MIN_ENTRY_COUNT;
  const pageNumbers = entries.map((entry) => entry.pageNumber);
  return (
    (hasLeaders || entries.length >= MIN_UNTITLED_ENTRY_COUNT) &&
    new Set(pageNumbers).size >= MIN_ENTRY_COUNT &&
    isMostlyAscending(pageNumbers, MIN_ASCENDING_SHARE)
  );
}
