import { foldText } from '../../foldText.js';
import { splitSentences } from '../../indexing/splitSentences.js';

/** Returns the sentences of `block` that forbid something and that replyBlocks do not quote, as warnings. */
function listOmittedProhibitions(block, replyBlocks, rules) {
  return splitSentences(block.text)
    .map((sentence) => sentence.trim())
    .filter((text) => rules.prohibitionPattern.test(foldText(text)))
    .filter((text) => !replyBlocks.some((replyBlock) => replyBlock.text.includes(text)))
    .map((text) => ({ type: 'warning', text }));
}

/**
 * Returns replyBlocks with the warnings and prohibitions of passageBlocks in the manual's own words, since the
 * model may omit or weaken them. A warning that precedes any of the passage's instructions comes first.
 */
export function keepWarnings(replyBlocks, passageBlocks, rules) {
  const isWarning = (block) => block.type === 'warning';
  const warnings = passageBlocks.filter(isWarning);
  const instructions = passageBlocks.filter((block) => !isWarning(block));
  const lastInstructionIndex = passageBlocks.indexOf(instructions[instructions.length - 1]);
  const isLeading = (warning) => passageBlocks.indexOf(warning) < lastInstructionIndex;
  const wording = replyBlocks.filter(({ text }) => !warnings.some((warning) => warning.text === text));
  return [
    ...warnings.filter(isLeading),
    ...wording,
    ...instructions.flatMap((block) => listOmittedProhibitions(block, wording, rules)),
    ...warnings.filter((warning) => !isLeading(warning)),
  ];
}
