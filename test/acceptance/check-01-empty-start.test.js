import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp.js';

test('a fresh install opens on the empty Home', async () => {
  await renderApp();

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add product' })).toBeOnTheScreen();
});

test('a fresh install asks for no sign-in', async () => {
  await renderApp();
  await screen.findByText('No products yet');

  expect(screen.queryByText(/sign in|log in|password|email/i)).toBeNull();
});
