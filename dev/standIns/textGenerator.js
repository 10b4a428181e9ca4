/** A language model that is unavailable, or echoes the top excerpt with its page, by the `languageModel` control. */
export function createFakeTextGenerator(controls) {
  return {
    async getGeneratorStatus() {
      return controls.getState().languageModel === 'echo' ? 'available' : 'unavailable';
    },

    async generateText({ input }) {
      const [topExcerpt] = JSON.parse(input).excerpts;
      return `${topExcerpt.text} [p. ${topExcerpt.page}]`;
    },
  };
}
