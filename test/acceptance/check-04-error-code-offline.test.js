import { screen } from '@testing-library/react-native';
import { addTwelvePageManual } from '../support/askFixtures.js';
import { renderAsk, sendQuestion } from '../support/askScreen.js';
import { recordNetworkRequests } from '../support/networkRequests.js';

test.each(['unavailable', 'echo'])(
  'explains E5 from page 12 in airplane mode, with languageModel %s',
  async (languageModel) => {
    const { adapters } = await renderAsk({
      seed: addTwelvePageManual,
      controls: { network: 'offline', languageModel },
    });
    const requests = recordNetworkRequests(adapters);
    await sendQuestion('what does error E5 mean?');

    expect(await screen.findByText(/drain blocked/i)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open page 12 of User manual, Dishwasher' })).toBeOnTheScreen();
    expect(requests).toEqual([]);
  },
);
