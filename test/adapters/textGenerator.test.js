import { AppleFoundationModels } from '@react-native-ai/apple';
import { isAvailable, sendMessage } from 'expo-ai-kit';
import { createTextGenerator as createAndroidGenerator } from '../../src/adapters/textGenerator.android.js';
import { createTextGenerator as createIosGenerator } from '../../src/adapters/textGenerator.ios.js';

jest.mock('@react-native-ai/apple', () => ({
  AppleFoundationModels: { isAvailable: jest.fn(), generateText: jest.fn() },
}));
jest.mock('expo-ai-kit', () => ({ isAvailable: jest.fn(), sendMessage: jest.fn() }));

const PROMPT = { instructions: 'Answer briefly.', input: '{"question":"Why?"}' };
const MESSAGES = [
  { role: 'system', content: 'Answer briefly.' },
  { role: 'user', content: '{"question":"Why?"}' },
];

beforeEach(() => jest.clearAllMocks());

describe('Apple Foundation Models', () => {
  test.each([
    [true, 'available'],
    [false, 'unavailable'],
  ])('maps isAvailable() %s to %s', async (availability, expectedStatus) => {
    AppleFoundationModels.isAvailable.mockReturnValue(availability);

    expect(await createIosGenerator().getGeneratorStatus()).toBe(expectedStatus);
  });

  test('sends the instructions as the system message', async () => {
    AppleFoundationModels.generateText.mockResolvedValue([]);
    await createIosGenerator().generateText(PROMPT);

    expect(AppleFoundationModels.generateText).toHaveBeenCalledWith(MESSAGES, { maxTokens: 600 });
  });

  test('returns only the text parts of a reply', async () => {
    AppleFoundationModels.generateText.mockResolvedValue([
      { type: 'tool-call', toolName: 'search', input: '{}' },
      { type: 'text', text: 'Rinse it.' },
    ]);

    expect(await createIosGenerator().generateText(PROMPT)).toBe('Rinse it.');
  });
});

describe('Gemini Nano', () => {
  test('is unavailable on an unsupported phone', async () => {
    isAvailable.mockResolvedValue(false);

    expect(await createAndroidGenerator().getGeneratorStatus()).toBe('unavailable');
  });

  test('is notDownloaded while a supported phone gives empty replies', async () => {
    isAvailable.mockResolvedValue(true);
    sendMessage.mockResolvedValue({ text: '' });

    expect(await createAndroidGenerator().getGeneratorStatus()).toBe('notDownloaded');
  });

  test('stays available after one reply, without another probe', async () => {
    isAvailable.mockResolvedValue(true);
    sendMessage.mockResolvedValue({ text: 'OK' });
    const generator = createAndroidGenerator();
    await generator.getGeneratorStatus();

    expect(await generator.getGeneratorStatus()).toBe('available');
    expect(sendMessage).toHaveBeenCalledTimes(1);
  });

  test('sends the instructions as the system message', async () => {
    sendMessage.mockResolvedValue({ text: 'Rinse it.' });

    expect(await createAndroidGenerator().generateText(PROMPT)).toBe('Rinse it.');
    expect(sendMessage).toHaveBeenCalledWith(MESSAGES);
  });
});
