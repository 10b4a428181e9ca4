import { createExtraDocument } from '../../../src/services/extras/extraDocuments.js';
import { buildHomeReport } from '../../../src/services/extras/homeReport.js';
import { purchaseExtra } from '../../../src/services/extras/purchases.js';
import { FILES_DIRECTORY, resolveLibraryPath } from '../../../src/services/library/paths.js';
import { addProduct } from '../../../src/services/products/products.js';
import { markReminderDone } from '../../../src/services/reminders/reminderActions.js';
import { addProductPhoto, createDocumentOptions, printExtra } from '../../support/extraFixtures.js';
import { addFilterTask, addWarrantyProduct } from '../../support/reminderFixtures.js';
import { openTestLibrary } from '../../support/testLibrary.js';

const ALL_CONTENTS = { photos: true, maintenance: true, notes: true };

let context;
beforeEach(async () => {
  context = await openTestLibrary();
});

const printReport = (options) => printExtra(context, 'home_report', options);
const createReport = async () =>
  createExtraDocument(context, 'home_report', await createDocumentOptions(context));

describe('buildHomeReport', () => {
  test('orders rooms alphabetically, with products that have no room last', async () => {
    const products = await Promise.all(
      [null, 'Laundry', 'Kitchen'].map((room) => addProduct(context, { name: 'Heater', room })),
    );
    const report = await buildHomeReport(
      context,
      products.map((product) => product.id),
    );
    expect(report.rooms.map(({ room }) => room)).toEqual(['Kitchen', 'Laundry', null]);
  });

  test('counts only running warranties', async () => {
    const covered = await addWarrantyProduct(context, { room: 'Kitchen' });
    const expired = await addWarrantyProduct(context, { room: 'Kitchen', warrantyMonths: 6 });
    const report = await buildHomeReport(context, [covered.id, expired.id]);
    expect(report.totals).toEqual({ products: 2, rooms: 1, underWarranty: 1 });
  });

  test('lists the latest twelve completions of a task and counts the others', async () => {
    const task = await addFilterTask(context);
    for (let day = 10; day < 24; day += 1) await markReminderDone(context, task.id, `2025-03-${day}`);
    const [history] = (await buildHomeReport(context, [task.productId])).rooms[0].entries[0].tasks;
    expect([history.recentDates[0], history.recentDates.length, history.earlierCount]).toEqual([
      '2025-03-23',
      12,
      3,
    ]);
  });
});

describe('the printed report', () => {
  test.each(['Kelvo', 'KF 310', 'K310-2281', '2024-03-01', '24 months', '2026-03-01'])(
    'shows %s',
    async (text) => {
      await addWarrantyProduct(context, { brand: 'Kelvo', model: 'KF 310', serial: 'K310-2281' });
      expect(await printReport()).toContain(text);
    },
  );

  test('shows when a task was done', async () => {
    const task = await addFilterTask(context);
    await markReminderDone(context, task.id, '2025-04-02');
    expect(await printReport()).toMatch(/Clean the filter.*Every 90 days.*2025-04-02/s);
  });

  test('omits products that were not chosen', async () => {
    const kettle = await addProduct(context, { name: 'Kettle' });
    await addProduct(context, { name: 'Toaster' });
    expect(await printReport({ productIds: [kettle.id] })).not.toContain('Toaster');
  });

  test('embeds the photo', async () => {
    await addProductPhoto(context, (await addWarrantyProduct(context)).id);
    expect(await printReport()).toContain('src="data:image/jpeg;base64,/9j/');
  });

  test('lists a product whose photo file is missing', async () => {
    await addProductPhoto(context, (await addProduct(context, { name: 'Kettle' })).id);
    await context.fileStore.deleteDirectory(resolveLibraryPath(context, FILES_DIRECTORY));
    expect(await printReport()).toContain('Kettle');
  });

  test('omits photos and maintenance on request', async () => {
    await addProductPhoto(context, (await addFilterTask(context)).productId);
    const html = await printReport({ contents: { photos: false, maintenance: false, notes: false } });
    expect(html).not.toMatch(/<img|Clean the filter/);
  });

  test('omits notes by default', async () => {
    await addProduct(context, { name: 'Safe', notes: 'The code is 4471' });
    expect(await printReport()).not.toContain('4471');
  });

  test('escapes every text of the user', async () => {
    const text = '<i a="b">&</i>';
    const fields = ['name', 'brand', 'model', 'serial', 'room', 'notes'];
    const product = await addProduct(context, Object.fromEntries(fields.map((field) => [field, text])));
    await addFilterTask(context, { productId: product.id, title: text });
    const html = await printReport({ contents: ALL_CONTENTS });
    expect(html).not.toContain('<i ');
    expect(html.match(/&lt;i a=&quot;b&quot;&gt;&amp;&lt;\/i&gt;/g)).toHaveLength(7);
  });

  test('is translated and right to left in Arabic', async () => {
    await addWarrantyProduct(context);
    expect(await printReport({ language: 'ar' })).toMatch(/lang="ar" dir="rtl".*24 شهرًا/s);
  });
});

describe('createExtraDocument', () => {
  test('names the file after the extra and the date', async () => {
    await addWarrantyProduct(context);
    await purchaseExtra(context, 'home_report');
    expect((await createReport()).path).toMatch(/\/Home report 2025-04-05\.pdf$/);
  });

  test('refuses an extra that is not owned', async () => {
    await addWarrantyProduct(context);
    await purchaseExtra(context, 'appliance_labels');
    await expect(createReport()).rejects.toMatchObject({ code: 'EXTRA_LOCKED' });
  });

  test('refuses an empty choice', async () => {
    await expect(printReport()).rejects.toMatchObject({ code: 'NO_PRODUCT_CHOSEN' });
  });
});
