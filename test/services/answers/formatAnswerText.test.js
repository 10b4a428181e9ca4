import { formatAnswerText } from '../../../src/services/answers/formatAnswerText.js';

test('puts the code and heading first, and marks steps and bullets', () => {
  const blocks = [
    { type: 'step', marker: '1.', text: 'Close the tap.' },
    { type: 'bullet', text: 'Have a towel ready.' },
    { type: 'warning', text: 'The water is hot.' },
  ];
  expect(formatAnswerText({ passages: [{ code: 'E5', heading: 'Drain blocked', blocks }] })).toBe(
    'E5: Drain blocked\n1. Close the tap.\n• Have a towel ready.\nThe water is hot.',
  );
});

test('separates passages with a blank line', () => {
  const createPassage = (text) => ({ code: null, heading: null, blocks: [{ type: 'paragraph', text }] });
  expect(formatAnswerText({ passages: ['One.', 'Two.'].map(createPassage) })).toBe('One.\n\nTwo.');
});

test('is empty without passages', () => {
  expect(formatAnswerText({ passages: [] })).toBe('');
});
