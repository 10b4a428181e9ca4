import crypto from 'node:crypto';
import { createMemoryKeyValueStore } from '../../dev/standIns/keyValueStore.js';
import { createCipher } from '../../src/adapters/cipher.js';
import { createKeyStore } from '../../src/adapters/keyStore.js';

/** Returns the phone's cipher over node:crypto, and a key store in memory. */
export function createNodeBackupAdapters() {
  return { cipher: createCipher(crypto), keyStore: createKeyStore(createMemoryKeyValueStore()) };
}
