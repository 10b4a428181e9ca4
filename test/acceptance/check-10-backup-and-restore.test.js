import { screen, waitFor } from '@testing-library/react-native';
import { addTwoProducts, backUpToDrive } from '../support/backupFixtures.js';
import {
  fillNewPassphrase,
  openRestoreFromSettings,
  pickAndUnlock,
  startBackup,
} from '../support/backupSteps.js';
import { addProduct } from '../../src/services/products/products.js';
import { pressControl, renderApp } from '../support/renderApp.js';

test('a restore after deleting all data returns both products, their manuals and their reminders', async () => {
  const { selectRows } = await renderApp({ seed: addTwoProducts });
  const expectedReminders = await selectRows('SELECT * FROM reminders');
  await startBackup();
  await fillNewPassphrase();
  await pressControl('Save and back up');
  await pressControl('Yes, it’s saved');
  await pressControl('Delete all data');
  await pressControl('Delete everything');

  await pressControl('Restore from a backup');
  await pickAndUnlock();
  await pressControl('Restore this backup');

  expect(await screen.findByText('Oven')).toBeOnTheScreen();
  expect(await selectRows('SELECT name FROM products')).toEqual([{ name: 'Dishwasher' }, { name: 'Oven' }]);
  expect(await selectRows('SELECT * FROM reminders')).toEqual(expectedReminders);
  await waitFor(async () =>
    expect(await selectRows('SELECT title, status FROM manuals')).toEqual([
      { title: 'Dishwasher guide', status: 'ready' },
      { title: 'Oven guide', status: 'ready' },
    ]),
  );
});

test('a restore with a wrong passphrase shows an error and changes nothing', async () => {
  const { selectRows } = await renderApp({
    async seed(context) {
      await addTwoProducts(context);
      await backUpToDrive(context);
      await addProduct(context, { name: 'Kettle' });
    },
  });

  await openRestoreFromSettings();
  await pickAndUnlock('not the passphrase');

  expect(await screen.findByText('Cannot decrypt backup')).toBeOnTheScreen();
  expect(await selectRows('SELECT name FROM products')).toEqual([
    { name: 'Dishwasher' },
    { name: 'Oven' },
    { name: 'Kettle' },
  ]);
});
