import { screen } from '@testing-library/react-native';
import { addGermanManualWithPack } from '../support/askFixtures.js';
import { recordNetworkRequests } from '../support/networkRequests.js';
import { pressControl } from '../support/renderApp.js';
import { renderGermanManual } from '../support/translationScreen.js';

test('shows a German page in English with no network traffic', async () => {
  const { adapters } = await renderGermanManual({ seed: addGermanManualWithPack });
  const requests = recordNetworkRequests(adapters);
  await pressControl('Translate');

  expect(await screen.findByText(/^\[en\] Stellen Sie eine Tasse unter den Auslauf/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
