import { AppleFoundationModels } from '@react-native-ai/apple';

// The prompt and the reply share a context of 4,096 tokens. Without topP or topK the sampling is greedy.
const GENERATION_OPTIONS = { maxTokens: 600 };

/** Apple Foundation Models, which needs iOS 26 with Apple Intelligence switched on. */
export function createTextGenerator() {
  return {
    async getGeneratorStatus() {
      return AppleFoundationModels.isAvailable() ? 'available' : 'unavailable';
    },

    async generateText({ instructions, input }) {
      const messages = [
        { role: 'system', content: instructions },
        { role: 'user', content: input },
      ];
      const parts = await AppleFoundationModels.generateText(messages, GENERATION_OPTIONS);
      return parts
        .filter((part) => part.type === 'text')
        .map((part) => part.text)
        .join('');
    },
  };
}
