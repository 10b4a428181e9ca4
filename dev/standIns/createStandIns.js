import { createFakeAppLinks } from './appLinks.js';
import { createFakeBilling } from './billing.js';
import { createSettableClock } from './clock.js';
import { createFakeConnectivity } from './connectivity.js';
import { createMemoryNotifier } from './notifier.js';
import { createFakeTextGenerator } from './textGenerator.js';
import { createFakeTranslator } from './translator.js';

/** Returns the stand-ins that the preview, the tests and the scripts share. */
export function createStandIns(controls, keyValueStore) {
  return {
    keyValueStore,
    appLinks: createFakeAppLinks(),
    clock: createSettableClock(controls),
    connectivity: createFakeConnectivity(controls),
    notifier: createMemoryNotifier(controls),
    textGenerator: createFakeTextGenerator(controls),
    translator: createFakeTranslator(controls, keyValueStore),
    billing: createFakeBilling(controls, keyValueStore),
  };
}
