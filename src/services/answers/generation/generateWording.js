import pTimeout from 'p-timeout';
import { buildPrompt } from './buildPrompt.js';
import { isReplySupported } from './checkReply.js';
import { parseReply } from './parseReply.js';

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

/** The model may leave out a safety warning, so the passage's warnings follow its wording unless it quotes them. */
function appendWarnings(blocks, passage) {
  const isQuoted = (warning) => blocks.some((block) => block.text.includes(warning.text));
  return [...blocks, ...passage.blocks.filter((block) => block.type === 'warning' && !isQuoted(block))];
}

/**
 * Asks the system language model to word the first passage of `answer`. Returns
 * { generatedBlocks, generatedCitations }, or null if the manual's own words are to be shown.
 * An error code's row is always quoted, and an answer below the threshold never reaches the model.
 */
export async function generateWording(context, questionText, answer) {
  if (answer.kind !== 'passage') return null;
  const [passage] = answer.passages;
  // One manual only: a page number is then unambiguous, and two appliances' instructions are never merged.
  const manualChunks = answer.retrievedChunks.filter((chunk) => chunk.manualId === passage.manualId);
  const { prompt, chunks } = buildPrompt(questionText, manualChunks);
  if (chunks.length === 0) return null;

  const reply = parseReply(await requestReply(context, prompt));
  if (!isReplySupported(reply, chunks)) return null;
  return {
    generatedBlocks: appendWarnings(reply.blocks, passage),
    generatedCitations: listCitations(reply.pageNumbers, passage, chunks),
  };
}
