// Injects a fault at each storage call of a restore and of the start that follows it.
import { isDeepStrictEqual } from 'node:util';
import { applyRestoredSettings } from '../../../src/services/backup/restoredSettings.js';
import { AppError } from '../../../src/services/errors.js';
import { listLibraryIds, loadActiveLibraryId } from '../../../src/services/library/activeLibrary.js';
import { removeInactiveDirectories } from '../../../src/services/library/cleanUp.js';
import { closeLibrary, openLibrary } from '../../../src/services/library/openLibrary.js';
import { addProduct } from '../../../src/services/products/products.js';
import { updateSettings } from '../../../src/services/settings/settings.js';
import {
  addReceiptFile,
  addTwoProducts,
  backUpToDrive,
  readLibraryState,
  restoreBytes,
} from '../../support/backupFixtures.js';
import { createTestAdapters, openTestLibrary } from '../../support/testLibrary.js';

const FAULT_MODES = {
  'one call fails': { isPermanent: false, isAfterEffect: false },
  'one call takes effect and then reports a failure': { isPermanent: false, isAfterEffect: true },
  // No later call reaches the storage, so no clean-up code runs.
  'the process is killed': { isPermanent: true, isAfterEffect: false },
};

/** Returns adapters whose storage calls are counted between `arm(faultIndex)` and `disarm()`. */
function createFaultInjector(adapters, { isPermanent, isAfterEffect }) {
  const connections = [];
  let remainingCallCount = Infinity;
  let hasFaulted = false;

  function wrapOperation(operation) {
    return async (...parameters) => {
      remainingCallCount -= 1;
      const isFault = isPermanent ? remainingCallCount < 0 : remainingCallCount === -1;
      if (!isFault) return operation(...parameters);
      hasFaulted = true;
      if (isAfterEffect) await operation(...parameters);
      throw new AppError('DISK_FULL', 'injected fault');
    };
  }

  const wrapAdapter = (adapter) =>
    Object.fromEntries(Object.entries(adapter).map(([name, operation]) => [name, wrapOperation(operation)]));

  async function openConnection(path) {
    connections.push(await adapters.sqlite.openConnection(path));
    return wrapAdapter(connections.at(-1));
  }

  return {
    adapters: {
      ...adapters,
      fileStore: wrapAdapter(adapters.fileStore),
      keyValueStore: wrapAdapter(adapters.keyValueStore),
      sqlite: wrapAdapter({ openConnection }),
    },
    arm: (faultIndex) => (remainingCallCount = faultIndex),
    /** Closes every connection, as the end of the process does. Returns whether the fault was reached. */
    async disarm() {
      remainingCallCount = Infinity;
      await Promise.all(connections.map((connection) => connection.close()));
      return hasFaulted;
    },
  };
}

async function createNewLibraryBackup() {
  const context = await openTestLibrary();
  await addTwoProducts(context);
  await updateSettings(context, {
    appearance: 'dark',
    lastBackupAt: context.clock.getCurrentTime().toISOString(),
  });
  const state = await readLibraryState(context);
  const bytes = await backUpToDrive(context);
  // Returning the stored key saves 600,000 PBKDF2 iterations for each fault.
  const { key } = await context.keyStore.loadKey();
  return { state, bytes, cipher: { ...context.cipher, deriveKey: async () => key } };
}

async function openOldLibrary(adapters) {
  const context = await openLibrary(adapters);
  await addReceiptFile(context, (await addProduct(context, { name: 'Kettle' })).id, new Uint8Array([9]));
  await context.stopBackgroundTasks();
  return context;
}

/** The steps of openLibrary that complete a restore, without the background tasks that follow them. */
async function finishRestore(oldContext) {
  const context = { ...oldContext, libraryId: await loadActiveLibraryId(oldContext) };
  await applyRestoredSettings(context);
  await removeInactiveDirectories(context);
}

/** Returns { hasFaulted, isReportedDone, outcome }, where outcome is 'old', 'new' or 'mixed'. */
async function restoreWithFault(backup, mode, faultIndex) {
  const adapters = createTestAdapters({ cipher: backup.cipher });
  const injector = createFaultInjector(adapters, mode);
  const oldContext = await openOldLibrary(injector.adapters);
  const oldState = await readLibraryState(oldContext);
  let isReportedDone = false;

  injector.arm(faultIndex);
  try {
    await restoreBytes(oldContext, backup.bytes);
    isReportedDone = true;
    await closeLibrary(oldContext);
    await finishRestore(oldContext);
  } catch (error) {
    if (error.code !== 'DISK_FULL') throw error;
  }
  const hasFaulted = await injector.disarm();

  const context = await openLibrary(adapters);
  const state = await readLibraryState(context);
  const libraryCount = (await listLibraryIds(context)).length;
  await closeLibrary(context);
  const outcomes = { old: oldState, new: backup.state };
  const outcome = Object.keys(outcomes).find((name) => isDeepStrictEqual(state, outcomes[name])) ?? 'mixed';
  return { faultIndex, hasFaulted, isReportedDone, libraryCount, outcome };
}

test.each(Object.keys(FAULT_MODES))(
  'the old or the new library is whole if, at any step, %s',
  async (modeName) => {
    const backup = await createNewLibraryBackup();
    const results = [];
    do {
      results.push(await restoreWithFault(backup, FAULT_MODES[modeName], results.length));
    } while (results.at(-1).hasFaulted);

    const isInvalid = ({ outcome, isReportedDone, libraryCount }) =>
      outcome === 'mixed' || libraryCount !== 1 || (isReportedDone && outcome === 'old');
    expect(results.filter(isInvalid)).toEqual([]);
    expect([...new Set(results.map((result) => result.outcome))]).toEqual(['old', 'new']);
  },
);
