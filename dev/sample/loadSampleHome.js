import { addDays } from 'date-fns/addDays';
import { subMonths } from 'date-fns/subMonths';
import { formatIsoDate } from '../../src/services/dates.js';
import { createTemporaryPath } from '../../src/services/library/paths.js';
import { importManualFile } from '../../src/services/manuals/importManualFile.js';
import { addProduct } from '../../src/services/products/products.js';
import { addMaintenanceTask } from '../../src/services/reminders/tasks.js';
import { createManualPdf } from './createManualPdf.js';
import { SAMPLE_MANUALS } from './sampleManuals.js';

const SAMPLE_PRODUCTS = [
  {
    fields: {
      name: 'Dishwasher',
      brand: 'Norda',
      model: 'DW-640',
      room: 'Kitchen',
      serial: 'FD 9512 004417',
    },
    warranty: { months: 24, endsInDays: 50 },
    manual: SAMPLE_MANUALS.dishwasher,
    tasks: [{ title: 'Clean the filter', intervalDays: 30, dueInDays: -2 }],
  },
  {
    fields: {
      name: 'Fridge freezer',
      brand: 'Kelvo',
      model: 'KF 310',
      room: 'Kitchen',
      serial: 'K310-2281-9046',
    },
    warranty: { months: 36, endsInDays: 12 },
    manual: SAMPLE_MANUALS.fridgeFreezer,
    tasks: [],
  },
  {
    fields: {
      name: 'Coffee machine',
      brand: 'Brevano',
      model: 'Crema 5',
      room: 'Kitchen',
      notes: 'Bought in Hamburg. The manual is in German.',
    },
    warranty: { months: 24, endsInDays: 410 },
    manual: SAMPLE_MANUALS.coffeeMachine,
    tasks: [{ title: 'Descale', intervalDays: 90, dueInDays: 19 }],
  },
  {
    fields: {
      name: 'Washing machine',
      brand: 'Norda',
      model: 'WM-8200',
      room: 'Laundry',
      serial: 'FD 9807 112935',
    },
    warranty: { months: 60, endsInDays: 980 },
    manual: SAMPLE_MANUALS.washingMachine,
    tasks: [{ title: 'Run a drum clean', intervalDays: 60, dueInDays: 53 }],
  },
  {
    fields: { name: 'Tumble dryer', brand: 'Kelvo', model: 'TD 70', room: 'Laundry' },
    warranty: { months: 24, endsInDays: -200 },
    manual: SAMPLE_MANUALS.tumbleDryer,
    tasks: [],
  },
  {
    fields: { name: 'Television', brand: 'Lumeo', model: 'L55-Q8', room: 'Living room' },
    warranty: { months: 24, endsInDays: 600 },
    manual: null,
    tasks: [],
  },
];

async function importSampleManual(context, productId, sampleManual) {
  const bytes = await createManualPdf(sampleManual);
  const name = `${sampleManual.title}.pdf`;
  const path = createTemporaryPath(context, name);
  await context.fileStore.appendBytes(path, bytes);
  const uri = await context.fileStore.getFileUri(path);
  await importManualFile(context, { productId, file: { uri, name, size: bytes.length } });
}

/** Adds the sample products through the app's services, and resolves when their manuals have been read. */
export async function loadSampleHome(context) {
  const today = context.clock.getCurrentTime();
  for (const { fields, warranty, manual, tasks } of SAMPLE_PRODUCTS) {
    const purchaseDate = formatIsoDate(subMonths(addDays(today, warranty.endsInDays), warranty.months));
    const product = await addProduct(context, { ...fields, purchaseDate, warrantyMonths: warranty.months });
    if (manual) await importSampleManual(context, product.id, manual);
    for (const { title, intervalDays, dueInDays } of tasks) {
      const lastDone = formatIsoDate(addDays(today, dueInDays - intervalDays));
      await addMaintenanceTask(context, { productId: product.id, title, intervalDays, lastDone });
    }
  }
  await context.manualQueue.waitUntilIdle();
}
