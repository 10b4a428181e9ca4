import { splitRemedyIntoSteps } from '../../../src/services/answers/remedySteps.js';

const CAUSE = { type: 'paragraph', text: 'The pump is blocked. Water stays in the tub.' };
const WARNING = { type: 'warning', text: 'The water is hot. Wear gloves.' };

test('numbers the sentences of the last paragraph only', () => {
  const remedy = { type: 'paragraph', text: 'Unplug the appliance. Rinse the filter.' };

  expect(splitRemedyIntoSteps([CAUSE, remedy, WARNING])).toEqual([
    CAUSE,
    { type: 'step', marker: '1.', text: 'Unplug the appliance.' },
    { type: 'step', marker: '2.', text: 'Rinse the filter.' },
    WARNING,
  ]);
});

test.each([
  ['a single sentence', [{ type: 'paragraph', text: 'Close the door.' }]],
  ["the manual's own list", [CAUSE, { type: 'bullet', text: 'Rinse the filter.' }]],
  ['a code without a remedy', []],
])('leaves %s unchanged', (description, blocks) => {
  expect(splitRemedyIntoSteps(blocks)).toEqual(blocks);
});
