import { screen } from '@testing-library/react-native';
import { openPageCapture, photographPages } from '../support/captureSteps.js';
import { fillField, pressControl } from '../support/renderApp.js';

const PAGES = [
  'Read these instructions before you use the dishwasher.',
  'Load cups and glasses into the upper basket, facing down.',
  'Descale the dishwasher every six months with citric acid.',
  'Call customer service if the door does not close properly.',
];

test('four captured pages become one ready manual whose text is searchable', async () => {
  const app = await openPageCapture();
  await photographPages(app, PAGES);
  await screen.findByText('4 pages');

  await pressControl('Done');

  await screen.findByText('Ready');
  expect(await app.selectRows('SELECT source, pageCount, status FROM manuals', [])).toEqual([
    { source: 'photos', pageCount: 4, status: 'ready' },
  ]);
  await pressControl(/^Paper manual/);
  await fillField('Search manual', 'citric acid');
  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  expect(await screen.findByRole('img', { name: 'Page 3 of 4' })).toBeOnTheScreen();
});
