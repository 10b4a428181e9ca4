import { buildManualIndex } from '../../../src/services/indexing/buildManualIndex.js';
import { deleteManual } from '../../../src/services/manuals/manuals.js';
import { addProduct } from '../../../src/services/products/products.js';
import { restoreReminder } from '../../../src/services/reminders/changeReminder.js';
import { listReminders } from '../../../src/services/reminders/reminders.js';
import { deleteMaintenanceTask } from '../../../src/services/reminders/tasks.js';
import {
  addSuggestedTask,
  dismissSuggestion,
  listUpkeepSuggestions,
  reopenSuggestion,
} from '../../../src/services/reminders/upkeep/upkeepSuggestions.js';
import { backUpToDrive, restoreBytes } from '../../support/backupFixtures.js';
import { addFilterTask } from '../../support/reminderFixtures.js';
import { openTestLibrary, restartTestLibrary } from '../../support/testLibrary.js';
import { addReadyManual } from '../../support/testManuals.js';

const PAGES = ['Load the baskets and close the door.', 'Clean the filter once a month.'];

let context;
let productId;
let manual;
let suggestion;

beforeEach(async () => {
  context = await openTestLibrary();
  productId = (await addProduct(context, { name: 'Dishwasher' })).id;
  manual = await addReadyManual(context, { productId, pages: PAGES });
  [suggestion] = await listUpkeepSuggestions(context, productId);
});

test('an added suggestion becomes a task that cites its page', async () => {
  await addSuggestedTask(context, suggestion);

  expect(await listReminders(context)).toMatchObject([
    { title: 'Clean the filter', dueDate: '2025-05-05', manualId: manual.id, pageNumber: 2, quote: PAGES[1] },
  ]);
});

test('adding a suggestion twice gives one task', async () => {
  await Promise.allSettled([addSuggestedTask(context, suggestion), addSuggestedTask(context, suggestion)]);

  expect(await listReminders(context)).toHaveLength(1);
});

test.each([
  ['an added', addSuggestedTask],
  ['a dismissed', dismissSuggestion],
])('%s suggestion stays hidden after the index is rebuilt', async (_, resolveSuggestion) => {
  await resolveSuggestion(context, suggestion);
  for (const { id } of await listReminders(context)) await deleteMaintenanceTask(context, id);
  await buildManualIndex(context, manual.id);

  expect(await listUpkeepSuggestions(context, productId)).toEqual([]);
});

test('a dismissed suggestion stays hidden after a restore, and the others return', async () => {
  await addReadyManual(context, { productId, pages: ['Descale the boiler every 3 months.'] });
  await dismissSuggestion(context, suggestion);
  await restoreBytes(context, await backUpToDrive(context));
  const restoredContext = await restartTestLibrary(context);
  await restoredContext.manualQueue.waitUntilIdle();

  expect(await listUpkeepSuggestions(restoredContext, productId)).toMatchObject([
    { title: 'Descale the boiler' },
  ]);
});

test('undoing an addition deletes the task and offers the suggestion again', async () => {
  await reopenSuggestion(context, suggestion, await addSuggestedTask(context, suggestion));

  expect([await listReminders(context), await listUpkeepSuggestions(context, productId)]).toEqual([
    [],
    [suggestion],
  ]);
});

test('a task that two manuals prescribe is offered once', async () => {
  await addReadyManual(context, { productId, pages: ['Clean the filter monthly.'] });

  expect(await listUpkeepSuggestions(context, productId)).toEqual([suggestion]);
});

test('a task that the user already has is not offered', async () => {
  await addFilterTask(context, { productId, title: 'clean the filter' });

  expect(await listUpkeepSuggestions(context, productId)).toEqual([]);
});

test('a task outlives its manual, without the page link', async () => {
  await addSuggestedTask(context, suggestion);
  await deleteManual(context, manual.id);

  expect(await listReminders(context)).toMatchObject([{ title: 'Clean the filter', manualId: null }]);
});

test('a deleted task can be restored after its manual was deleted', async () => {
  const { previous } = await deleteMaintenanceTask(context, await addSuggestedTask(context, suggestion));
  await deleteManual(context, manual.id);
  await restoreReminder(context, previous);

  expect(await listReminders(context)).toMatchObject([{ title: 'Clean the filter', manualId: null }]);
});
