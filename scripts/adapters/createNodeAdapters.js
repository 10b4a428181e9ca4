import { randomUUID } from 'node:crypto';
import { createControls } from '../../dev/standIns/controls.js';
import { createStandIns } from '../../dev/standIns/createStandIns.js';
import { createMemoryKeyValueStore } from '../../dev/standIns/keyValueStore.js';
import { createNodeFileStore } from './fileStore.js';
import { createNodeSqlite } from './sqlite.js';
import { createMessageTranslator } from './translateMessage.js';

/** Returns the adapters that openLibrary needs, over `rootDirectory`. Callers add PDF, OCR and backup adapters. */
export function createNodeAdapters(rootDirectory, controls = createControls()) {
  return {
    ...createStandIns(controls, createMemoryKeyValueStore()),
    sqlite: createNodeSqlite(rootDirectory),
    fileStore: createNodeFileStore(rootDirectory),
    idGenerator: { createId: randomUUID },
    deviceLocale: { getLanguageCode: () => 'en' },
    translateMessage: createMessageTranslator(),
  };
}
