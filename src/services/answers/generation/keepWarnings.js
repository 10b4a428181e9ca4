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
 * model may omit or weaken them. A warning that opens the passage stays first.
 */
export function keepWarnings(replyBlocks, passageBlocks, rules) {
  const isWarning = (block) => block.type === 'warning';
  const warningTexts = passageBlocks.filter(isWarning).map((block) => block.text);
  const wording = replyBlocks.filter(({ text }) => !warningTexts.includes(text));
  const bodyIndex = Math.max(
    0,
    passageBlocks.findIndex((block) => !isWarning(block)),
  );
  const followingWarnings = passageBlocks
    .slice(bodyIndex)
    .flatMap((block) => (isWarning(block) ? [block] : listOmittedProhibitions(block, wording, rules)));
  return [...passageBlocks.slice(0, bodyIndex), ...wording, ...followingWarnings];
}
