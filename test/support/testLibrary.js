import { createControls } from '../../dev/standIns/controls.js';
import { createNodeAdapters } from '../../scripts/adapters/createNodeAdapters.js';
import { closeLibrary, openLibrary } from '../../src/services/library/openLibrary.js';
import { createBackupFakes } from '../fakes/backupFakes.js';
import { createDeviceFakes } from '../fakes/deviceFakes.js';
import { createManualFakes } from '../fakes/manualFakes.js';
import { createRecordingPdfPrinter } from '../fakes/pdfPrinter.js';
import { addTeardownTask, createTemporaryDirectory } from './teardown.js';

const TEST_TODAY = '2025-04-05';

/**
 * Returns real SQLite and files in a temporary directory, with fakes for everything else.
 * `controls` holds initial values for dev/standIns/controls.js; other keys replace adapters.
 */
export function createTestAdapters({ controls: controlValues, ...overrides } = {}) {
  const rootDirectory = createTemporaryDirectory();
  const controls = createControls({ today: TEST_TODAY, ...controlValues });
  const nodeAdapters = createNodeAdapters(rootDirectory, controls);
  const dependencies = { controls, fileStore: nodeAdapters.fileStore };
  return {
    ...nodeAdapters,
    ...createDeviceFakes(),
    ...createManualFakes(dependencies),
    ...createBackupFakes(dependencies),
    pdfPrinter: createRecordingPdfPrinter(dependencies),
    controls,
    rootDirectory,
    ...overrides,
  };
}

/** Opens a library that is closed after the test. */
export async function openTestLibrary(adapters = createTestAdapters()) {
  const context = await openLibrary(adapters);
  addTeardownTask(() => closeLibrary(context));
  return context;
}

/** Closes `context` and opens the active library on the same adapters, as an app restart does. */
export async function restartTestLibrary(context) {
  await closeLibrary(context);
  return openTestLibrary(context);
}
