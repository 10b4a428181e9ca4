import { FAKE_LINKS } from '../../../dev/standIns/httpAdapter.js';
import { createBackup, sendBackup } from '../../../src/services/backup/createBackup.js';
import { pickBackupFile, restoreBackup, unlockBackup } from '../../../src/services/backup/restoreBackup.js';
import { addManualFromLink } from '../../../src/services/manuals/linkManual.js';
import { listProducts } from '../../../src/services/products/products.js';
import { createArchiveBytes, PASSPHRASE, setPassphrase } from '../../support/backupFixtures.js';
import { restartTestLibrary } from '../../support/testLibrary.js';
import {
  addPhotoManual,
  createPickedImage,
  listStoredFiles,
  openLibraryWithProduct,
  suspendCall,
  waitForManual,
} from '../../support/testManuals.js';

const PAGE_TEXTS = [
  'Open the door of the dishwasher.',
  'Take out the filter and rinse it.',
  'Close the door again.',
];

async function startIndexing(library) {
  const suspension = suspendCall(library.context.textRecognizer, 'recognizeText', 2);
  const manual = await addPhotoManual(
    library,
    PAGE_TEXTS.map((text) => createPickedImage(text)),
  );
  await suspension.reached;
  return { manual, suspension };
}

async function startDownload({ context, productId }) {
  const suspension = suspendCall(context.fileStore, 'appendBytes', 3);
  const manual = await addManualFromLink(context, { productId, link: FAKE_LINKS.pdf });
  await suspension.reached;
  return { manual, suspension };
}

/** Lets the suspended job go on once `operation` has asked the queue to pause. */
function runDuringJob({ manualQueue }, suspension, operation) {
  const { runWhilePaused } = manualQueue;
  manualQueue.runWhilePaused = (task) => {
    const result = runWhilePaused(task);
    suspension.resume();
    return result;
  };
  return operation();
}

async function unlockNewestBackup(context) {
  return unlockBackup(context, await pickBackupFile(context), PASSPHRASE);
}

describe.each([
  ['indexing', startIndexing],
  ['a download', startDownload],
])('during %s', (jobName, startJob) => {
  async function backUpDuringJob() {
    const library = await openLibraryWithProduct();
    const { context } = library;
    await setPassphrase(context);
    const { manual, suspension } = await startJob(library);
    await sendBackup(context, await runDuringJob(context, suspension, () => createBackup(context)));
    return { context, manual };
  }

  test('the job finishes after a backup', async () => {
    const { context, manual } = await backUpDuringJob();

    expect(await waitForManual(context, manual.id)).toMatchObject({ status: 'ready' });
  });

  test('a backup holds the unfinished manual, which finishes after a restore', async () => {
    const { context, manual } = await backUpDuringJob();

    await restoreBackup(context, await unlockNewestBackup(context));

    expect(await waitForManual(await restartTestLibrary(context), manual.id)).toMatchObject({
      status: 'ready',
    });
  });

  test('nothing of the job reaches a restored library', async () => {
    const library = await openLibraryWithProduct();
    const { context } = library;
    context.cloudDrive.addFile('empty.dogear', await createArchiveBytes());
    const backup = await unlockNewestBackup(context);
    const { suspension } = await startJob(library);

    await runDuringJob(context, suspension, () => restoreBackup(context, backup));

    const restoredContext = await restartTestLibrary(context);
    expect([await listProducts(restoredContext), listStoredFiles(restoredContext)]).toEqual([[], []]);
  });
});
