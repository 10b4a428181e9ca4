import { splitSentences } from '../indexing/splitSentences.js';

/**
 * Returns an error code's blocks with the remedy, which is the last paragraph, as one numbered step a sentence.
 * A single sentence stays a paragraph, and blocks that already have a list are unchanged.
 */
export function splitRemedyIntoSteps(blocks) {
  if (blocks.some((block) => block.type === 'step' || block.type === 'bullet')) return blocks;
  const remedy = blocks.filter((block) => block.type === 'paragraph').pop();
  const sentences = remedy ? splitSentences(remedy.text) : [];
  if (sentences.length < 2) return blocks;
  const steps = sentences.map((text, index) => ({
    type: 'step',
    marker: `${index + 1}.`,
    text: text.trim(),
  }));
  return blocks.flatMap((block) => (block === remedy ? steps : [block]));
}
