// The modules in this directory implement docs/backup-format.md. They import no package, so that
// scripts/decrypt-backup.js runs from a clone without node_modules.
import { AppError } from '../../errors.js';
import { createDamagedError } from './validation.js';

const FORMAT_VERSION = 1;
const ITERATION_COUNT = 600_000;
export const DEFAULT_CHUNK_BYTES = 1024 * 1024;
export const HEADER_BYTES = 121;
export const TAG_BYTES = 16;

// These caps bound the time and the memory that a crafted header can demand.
const MAX_ITERATION_COUNT = 10_000_000;
const MAX_CHUNK_BYTES = 4 * 1024 * 1024;

const SIGNATURE = new TextEncoder().encode('DOGEARBK');
const FILE_KEY_INFO = new TextEncoder().encode('dogear backup v1');
const OFFSETS = {
  version: 8,
  iterationCount: 10,
  chunkBytes: 14,
  passphraseSalt: 18,
  fileSalt: 34,
  ivPrefix: 66,
  tag: 73,
  checksum: 89,
};
const PASSPHRASE_SALT_BYTES = OFFSETS.fileSalt - OFFSETS.passphraseSalt;
const IV_PREFIX_BYTES = OFFSETS.tag - OFFSETS.ivPrefix;
const IV_BYTES = 12;
const HEADER_COUNTER = 0;

function areBytesEqual(first, second) {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

/** Returns the 12-byte IV: the backup's random prefix, a 32-bit counter, and 1 for the final chunk. */
export function createIv(ivPrefix, counter, isFinal) {
  const iv = new Uint8Array(IV_BYTES);
  iv.set(ivPrefix);
  new DataView(iv.buffer).setUint32(IV_PREFIX_BYTES, counter);
  iv[IV_BYTES - 1] = isFinal ? 1 : 0;
  return iv;
}

/** Keyboards differ in how they compose accents, and add a space after a suggested word. */
export function normalizePassphrase(passphrase) {
  return passphrase.normalize('NFC').trim();
}

/** Returns { key, salt, iterationCount }. Without `parameters`, the salt is new and random. */
export async function derivePassphraseKey(cipher, passphrase, parameters = {}) {
  const { salt = cipher.getRandomBytes(PASSPHRASE_SALT_BYTES), iterationCount = ITERATION_COUNT } =
    parameters;
  const passphraseBytes = new TextEncoder().encode(normalizePassphrase(passphrase));
  return { key: await cipher.deriveKey(passphraseBytes, salt, iterationCount), salt, iterationCount };
}

function computeChecksum(cipher, headerBytes) {
  return cipher.computeHash(headerBytes.subarray(OFFSETS.version, OFFSETS.checksum));
}

async function deriveStreamParameters(cipher, headerBytes, passphraseKey) {
  const fileSalt = headerBytes.subarray(OFFSETS.fileSalt, OFFSETS.ivPrefix);
  return {
    key: await cipher.deriveSubkey(passphraseKey.key, fileSalt, FILE_KEY_INFO),
    ivPrefix: headerBytes.subarray(OFFSETS.ivPrefix, OFFSETS.tag),
    chunkBytes: new DataView(headerBytes.buffer).getUint32(OFFSETS.chunkBytes),
  };
}

function getHeaderMessage(headerBytes, { key, ivPrefix }) {
  const additionalData = headerBytes.subarray(0, OFFSETS.tag);
  return { key, iv: createIv(ivPrefix, HEADER_COUNTER, false), additionalData };
}

/** Returns the header of a new backup, and the { key, ivPrefix, chunkBytes } that encrypt its payload. */
export async function createHeader(cipher, passphraseKey, chunkBytes) {
  const headerBytes = new Uint8Array(HEADER_BYTES);
  const view = new DataView(headerBytes.buffer);
  headerBytes.set(SIGNATURE);
  view.setUint16(OFFSETS.version, FORMAT_VERSION);
  view.setUint32(OFFSETS.iterationCount, passphraseKey.iterationCount);
  view.setUint32(OFFSETS.chunkBytes, chunkBytes);
  headerBytes.set(passphraseKey.salt, OFFSETS.passphraseSalt);
  headerBytes.set(cipher.getRandomBytes(OFFSETS.ivPrefix - OFFSETS.fileSalt), OFFSETS.fileSalt);
  headerBytes.set(cipher.getRandomBytes(IV_PREFIX_BYTES), OFFSETS.ivPrefix);

  const streamParameters = await deriveStreamParameters(cipher, headerBytes, passphraseKey);
  const message = getHeaderMessage(headerBytes, streamParameters);
  const { tag } = await cipher.encryptChunk({ ...message, plaintext: new Uint8Array(0) });
  headerBytes.set(tag, OFFSETS.tag);
  headerBytes.set(await computeChecksum(cipher, headerBytes), OFFSETS.checksum);
  return { headerBytes, streamParameters };
}

async function requireIntactHeader(cipher, headerBytes) {
  if (headerBytes.length === 0) throw new AppError('BACKUP_EMPTY', 'the file has 0 bytes');
  const firstBytes = headerBytes.subarray(0, SIGNATURE.length);
  const hasSignature = areBytesEqual(firstBytes, SIGNATURE.subarray(0, firstBytes.length));
  const hasChecksum =
    headerBytes.length === HEADER_BYTES &&
    areBytesEqual(await computeChecksum(cipher, headerBytes), headerBytes.subarray(OFFSETS.checksum));
  if (!hasSignature && !hasChecksum) {
    throw new AppError('BACKUP_FOREIGN', 'the file does not start with the DOGEARBK signature');
  }
  if (!hasSignature || !hasChecksum) throw createDamagedError('the header is truncated or corrupt');
}

function requireInRange(name, value, maxValue) {
  if (value < 1 || value > maxValue) throw createDamagedError(`${name} ${value} is outside 1..${maxValue}`);
}

/** Reads and validates a header without a passphrase. Returns { headerBytes, salt, iterationCount }. */
export async function readHeader({ cipher, fileStore }, path) {
  const headerBytes = new Uint8Array(await fileStore.readRange(path, 0, HEADER_BYTES));
  await requireIntactHeader(cipher, headerBytes);

  const view = new DataView(headerBytes.buffer);
  const version = view.getUint16(OFFSETS.version);
  if (version > FORMAT_VERSION) {
    throw new AppError(
      'BACKUP_TOO_NEW',
      `format version ${version} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  }
  const iterationCount = view.getUint32(OFFSETS.iterationCount);
  requireInRange('version', version, FORMAT_VERSION);
  requireInRange('iterationCount', iterationCount, MAX_ITERATION_COUNT);
  requireInRange('chunkBytes', view.getUint32(OFFSETS.chunkBytes), MAX_CHUNK_BYTES);
  return {
    headerBytes,
    salt: headerBytes.subarray(OFFSETS.passphraseSalt, OFFSETS.fileSalt),
    iterationCount,
  };
}

/** Returns the { key, ivPrefix, chunkBytes } that decrypt the payload, if `passphraseKey` is the right one. */
export async function authenticateHeader(cipher, { headerBytes }, passphraseKey) {
  const streamParameters = await deriveStreamParameters(cipher, headerBytes, passphraseKey);
  const plaintext = await cipher.decryptChunk({
    ...getHeaderMessage(headerBytes, streamParameters),
    ciphertext: new Uint8Array(0),
    tag: headerBytes.subarray(OFFSETS.tag, OFFSETS.checksum),
  });
  // The checksum has ruled out damage, so a failed tag means another key.
  if (plaintext === null)
    throw new AppError('BACKUP_WRONG_PASSPHRASE', 'the header tag does not match the key');
  return streamParameters;
}
