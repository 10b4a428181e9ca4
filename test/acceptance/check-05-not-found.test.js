import { screen } from '@testing-library/react-native';
import { addTwelvePageManual } from '../support/askFixtures.js';
import { renderAsk, sendQuestion } from '../support/askScreen.js';
import { recordNetworkRequests } from '../support/networkRequests.js';

test('says that the manuals do not cover baking bread, and invents no answer', async () => {
  const generateText = jest.fn(async () => 'Knead the dough and bake it. [p. 1]');
  const textGenerator = { getGeneratorStatus: async () => 'available', generateText };
  const { adapters } = await renderAsk({ seed: addTwelvePageManual, textGenerator });
  const requests = recordNetworkRequests(adapters);
  await sendQuestion('how do I bake bread?');

  expect(await screen.findByText('I couldn’t find this in your manuals')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Open page/ })).not.toBeOnTheScreen();
  expect(generateText).not.toHaveBeenCalled();
  expect(requests).toEqual([]);
});
