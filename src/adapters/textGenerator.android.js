import { isAvailable, sendMessage } from 'expo-ai-kit';

const PROBE_PROMPT = { instructions: 'Reply with one word.', input: 'Say OK.' };

/** Resolves to '' on any failure: the library catches every native error. */
async function generateText({ instructions, input }) {
  const { text } = await sendMessage([
    { role: 'system', content: instructions },
    { role: 'user', content: input },
  ]);
  return text;
}

/** Gemini Nano, through ML Kit's Prompt API. */
export function createTextGenerator() {
  let hasReplied = false;
  return {
    // isAvailable() is also true while Android has not downloaded the model; only a reply proves that it has.
    async getGeneratorStatus() {
      if (hasReplied) return 'available';
      if (!(await isAvailable())) return 'unavailable';
      hasReplied = (await generateText(PROBE_PROMPT)) !== '';
      return hasReplied ? 'available' : 'notDownloaded';
    },
    generateText,
  };
}
