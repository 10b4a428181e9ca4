// "[p. 12]", and the variants that models write: "(page 12)", "[pp. 12, 14]", "[p. 12, p. 14]".
const CITATION_PATTERN = /\s*[[(](?:pp?\.?|pages?)\s*\d[\d\s,;.p–-]*[\])]/gi;
const PAGE_NUMBER_PATTERN = /\d+/g;
const MARKDOWN_PATTERN = /\*\*|`|^#+ /gm;
const STEP_PATTERN = /^(\d{1,2})[.)]\s+(.+)$/;
const BULLET_PATTERN = /^[-*•]\s+(.+)$/;
const PUNCTUATION_ONLY_PATTERN = /^[\s.,;:]*$/;

function parseLine(line) {
  const step = STEP_PATTERN.exec(line);
  if (step) return { type: 'step', marker: `${step[1]}.`, text: step[2] };
  const bullet = BULLET_PATTERN.exec(line);
  return bullet ? { type: 'bullet', text: bullet[1] } : { type: 'paragraph', text: line };
}

/** Splits a model's reply into passage blocks and the distinct page numbers that it cites. */
export function parseReply(reply) {
  const citationText = (reply.match(CITATION_PATTERN) ?? []).join(' ');
  const pageNumbers = [...new Set((citationText.match(PAGE_NUMBER_PATTERN) ?? []).map(Number))];
  const blocks = reply
    .replace(CITATION_PATTERN, '')
    .replace(MARKDOWN_PATTERN, '')
    .split('\n')
    .filter((line) => !PUNCTUATION_ONLY_PATTERN.test(line))
    .map((line) => parseLine(line.trim()));
  return { blocks, pageNumbers };
}
