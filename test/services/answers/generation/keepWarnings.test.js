import { keepWarnings } from '../../../../src/services/answers/generation/keepWarnings.js';
import { POLARITY_RULES } from '../../../../src/services/answers/generation/polarityRules.js';

const WARNING = { type: 'warning', text: 'The element stays hot.' };
const STEP = { type: 'step', marker: '1.', text: 'Rinse the filter under the tap.' };
const WORDING = { type: 'paragraph', text: 'Rinse the filter.' };
const STEP_WITH_PROHIBITION = { ...STEP, text: 'Rinse the filter. Do not use bleach.' };

test('keeps a warning that precedes the steps before the wording', () => {
  expect(
    keepWarnings(
      [WORDING],
      [{ type: 'paragraph', text: 'Do this monthly.' }, WARNING, STEP],
      POLARITY_RULES.en,
    ),
  ).toEqual([WARNING, WORDING]);
});

test('shows a warning that the model repeats once, as a warning', () => {
  const replyBlocks = [WORDING, { type: 'paragraph', text: WARNING.text }];

  expect(keepWarnings(replyBlocks, [STEP, WARNING], POLARITY_RULES.en)).toEqual([WORDING, WARNING]);
});

test('adds a prohibition that the model omits', () => {
  expect(keepWarnings([WORDING], [STEP_WITH_PROHIBITION], POLARITY_RULES.en)).toEqual([
    WORDING,
    { type: 'warning', text: 'Do not use bleach.' },
  ]);
});

test('does not repeat a prohibition that the model quotes', () => {
  const blocks = [STEP_WITH_PROHIBITION];

  expect(keepWarnings(blocks, blocks, POLARITY_RULES.en)).toEqual(blocks);
});
