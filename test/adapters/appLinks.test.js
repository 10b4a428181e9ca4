import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createAppLinks } from '../../src/adapters/appLinks.js';

test('delivers the launch URL to the first listener only', async () => {
  Linking.getInitialURL.mockResolvedValue('dogear://ask/a1');
  const appLinks = createAppLinks();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];

  appLinks.addLinkListener(firstListener);
  appLinks.addLinkListener(secondListener);

  await waitFor(() => expect(firstListener).toHaveBeenCalledWith('dogear://ask/a1'));
  expect(secondListener).not.toHaveBeenCalled();
});
