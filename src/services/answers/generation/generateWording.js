import pTimeout from 'p-timeout';
import { buildPrompt } from './buildPrompt.js';
import { isReplySupported } from './checkReply.js';
import { keepWarnings } from './keepWarnings.js';
import { parseReply } from './parseReply.js';
import { POLARITY_RULES } from './polarityRules.js';

export const GENERATION_TIMEOUT_MILLISECONDS = 15_000;

/** Returns 'available', 'notDownloaded' or 'unavailable'. */
export function getGeneratorStatus({ textGenerator }) {
  return textGenerator.getGeneratorStatus();
}

/** Returns the model's reply, or '' if the model is unavailable, fails or times out. */
function requestReply(context, prompt) {
  const reply = getGeneratorStatus(context).then((status) =>
    status === 'available' ? context.textGenerator.generateText(prompt) : '',
  );
  // The libraries' errors cannot be told apart, and the passage answer is the remedy for all of them.
  return pTimeout(reply, { milliseconds: GENERATION_TIMEOUT_MILLISECONDS }).catch(() => '');
}

/** Returns one citation for each cited page, with the box of the passage or else of the page's best chunk. */
function listCitations(pageNumbers, passage, chunks) {
  return pageNumbers.map((pageNumber) => {
    const isOnPage = (source) => source.pageNumber === pageNumber;
    const { manualId, box } = passage.citations.find(isOnPage) ?? chunks.find(isOnPage);
    return { manualId, pageNumber, box };
  });
}

/**
 * Asks the system language model to word the first passage of `answer`. Returns
 * { generatedBlocks, generatedCitations }, or null if the manual's own words are to be shown.
 * An error code's row is always quoted, and an answer below the threshold never reaches the model.
 */
export async function generateWording(context, questionText, answer) {
  if (answer.kind !== 'passage') return null;
  const [passage] = answer.passages;
  // Without rules for its language, a reversed instruction could not be detected.
  const polarityRules = POLARITY_RULES[passage.language];
  if (!polarityRules) return null;
  // One manual only: a page number is then unambiguous, and two appliances' instructions are never merged.
  const manualChunks = answer.retrievedChunks.filter((chunk) => chunk.manualId === passage.manualId);
  const { prompt, chunks } = buildPrompt(questionText, manualChunks);
  if (chunks.length === 0) return null;

  const reply = parseReply(await requestReply(context, prompt));
  // The heading and the warnings that are shown with the wording are the passage's.
  const citesPassage = passage.citations.some(({ pageNumber }) => reply.pageNumbers.includes(pageNumber));
  if (!citesPassage || !isReplySupported(reply, chunks, polarityRules)) return null;
  return {
    generatedBlocks: keepWarnings(reply.blocks, passage.blocks, polarityRules),
    generatedCitations: listCitations(reply.pageNumbers, passage, chunks),
  };
}
