import { formatAnswerText } from '../../../../src/services/answers/formatAnswerText.js';
import { openLibraryWithManual, typesetPage } from '../../../support/answerFixtures.js';

const createFiller = (count) =>
  'Keep the area around the appliance tidy and well aired at all times. '.repeat(count).trim();

test('quotes numbered steps as a list, with their warning and nothing from the next section', async () => {
  const { ask } = await openLibraryWithManual();
  expect((await ask('how do I clean the lint filter')).passages[0].blocks).toEqual([
    { type: 'paragraph', text: 'Clean the lint filter after every load.' },
    { type: 'step', marker: '1.', text: 'Open the door and lift the filter out.' },
    { type: 'step', marker: '2.', text: 'Brush the mesh with your fingers.' },
    { type: 'step', marker: '3.', text: 'Push the filter back until it clicks.' },
    { type: 'warning', text: expect.stringContaining('Lint that builds up can catch fire.') },
  ]);
});

test('follows steps onto the next page and cites both', async () => {
  const { ask } = await openLibraryWithManual([
    typesetPage('# Reversing the door', '1. Unscrew the upper hinge.', '2. Lift the door off its pin.'),
    typesetPage('3. Fit both hinges on the other side.', '4. Hang the door and tighten the screws.'),
  ]);
  const [{ blocks, citations }] = (await ask('how do I reverse the door')).passages;
  expect([blocks.length, citations.map((citation) => citation.pageNumber)]).toEqual([4, [1, 2]]);
});

test('skips a long introduction to reach the steps', async () => {
  const { ask } = await openLibraryWithManual([
    typesetPage('# Descaling', createFiller(14), '1. Pour in the descaler.', '2. Run the rinse programme.'),
  ]);
  expect(formatAnswerText(await ask('how can it be descaled'))).toContain(
    '1. Pour in the descaler.\n2. Run the rinse programme.',
  );
});

test('quotes a few sentences around the match in a long section', async () => {
  const { ask } = await openLibraryWithManual([
    typesetPage(
      '# General advice',
      createFiller(14),
      `The spare fuse is behind the plinth. ${createFiller(14)}`,
    ),
  ]);
  const text = formatAnswerText(await ask('where is the spare fuse'));
  expect(text).toContain('The spare fuse is behind the plinth.');
  expect(text.length).toBeLessThan(650);
});

test('quotes the sentence with a period for "how long"', async () => {
  const { ask } = await openLibraryWithManual([
    typesetPage('# Guarantee', createFiller(14), 'Faulty parts are replaced free for five years.'),
  ]);
  expect(formatAnswerText(await ask('how long is the guarantee'))).toContain('five years');
});

test('quotes one troubleshooting row without its neighbours', async () => {
  const { ask } = await openLibraryWithManual();
  expect(formatAnswerText(await ask('it wobbles'))).toBe(
    'Excessive vibration\nAdjust the feet until the dryer is level.',
  );
});

test('labels the cells of a data row with their column headers', async () => {
  const { ask } = await openLibraryWithManual([
    typesetPage('# Consumption values', [
      ['Programme', 'Duration', 'Water'],
      ['Cottons', '150 min', '52 litres'],
      ['Synthetics', '95 min', '44 litres'],
      ['Curtains', '60 min', '38 litres'],
    ]),
  ]);
  expect(formatAnswerText(await ask('how much water does synthetics use'))).toBe(
    'Synthetics\n• Duration: 95 min\n• Water: 44 litres',
  );
});

test('does not repeat a passage that the manual prints twice', async () => {
  const page = typesetPage('# Child lock', 'Hold the two arrow buttons for four seconds to lock the panel.');
  const { ask } = await openLibraryWithManual([page, typesetPage('# Storage', createFiller(2)), page]);
  expect((await ask('child lock')).passages).toHaveLength(1);
});

test('does not skip a section’s own text for the steps under the next heading', async () => {
  const { ask } = await openLibraryWithManual([
    typesetPage(
      '# Night light',
      `Tap the moon key twice. ${createFiller(6)}`,
      '# Step 1 Unpacking',
      '1. Cut the straps.',
      '2. Lift the box.',
    ),
  ]);
  expect((await ask('how do I use the night light')).passages[0].blocks[0].text).toMatch(
    /^Tap the moon key twice/,
  );
});

test('keeps the warning that opens a section when it skips to the steps', async () => {
  const { ask } = await openLibraryWithManual([
    typesetPage(
      '# Descaling',
      'WARNING: The descaler irritates the skin.',
      `Note: ${createFiller(14)}`,
      '1. Pour it in.',
      '2. Rinse the tank.',
    ),
  ]);
  expect((await ask('how can it be descaled')).passages[0].blocks[0]).toEqual({
    type: 'warning',
    text: expect.stringContaining('The descaler irritates the skin.'),
  });
});

test('starts an unnumbered procedure at its first match, not its last', async () => {
  const { ask } = await openLibraryWithManual([
    typesetPage(
      '# Desserts',
      'Pour the cream into the cold bowl.',
      createFiller(14),
      'Serve the whipped cream at once.',
    ),
  ]);
  expect((await ask('how do I whip cream')).passages[0].blocks[0].text).toBe(
    'Pour the cream into the cold bowl.',
  );
});

test('puts a remedy under its cause', async () => {
  const { ask } = await openLibraryWithManual([
    typesetPage('# Troubleshooting', [
      ['Problem', 'Cause', 'Solution'],
      ['Water drips on the floor', 'The tray is full.', 'Empty the tray.'],
      ['The lamp is dark', 'The bulb has failed.', 'Fit a new bulb.'],
    ]),
  ]);
  expect((await ask('there is a puddle')).passages[0].blocks).toEqual([
    { type: 'paragraph', text: 'The tray is full.' },
    { type: 'bullet', text: 'Empty the tray.' },
  ]);
});
