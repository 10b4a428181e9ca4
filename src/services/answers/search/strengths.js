/** How surely a phrase in a manual stands for a word of the question. */
export const STRENGTHS = {
  literal: 1,
  joinedWords: 0.95,
  typoCorrection: 0.9,
  splitCompound: 0.8,
  equivalent: 0.8,
  related: 0.6,
};
