const HASH = 'SHA-256';
const KEY_BITS = 256;
const TAG_BYTES = 16;

async function deriveBytes(algorithm, keyBytes) {
  const key = await crypto.subtle.importKey('raw', keyBytes, algorithm.name, false, ['deriveBits']);
  return new Uint8Array(await crypto.subtle.deriveBits({ ...algorithm, hash: HASH }, key, KEY_BITS));
}

async function runAesGcm(operation, { key, iv, additionalData = new Uint8Array(0) }, bytes) {
  const cryptoKey = await crypto.subtle.importKey('raw', key, 'AES-GCM', false, [operation]);
  return new Uint8Array(
    await crypto.subtle[operation]({ name: 'AES-GCM', iv, additionalData }, cryptoKey, bytes),
  );
}

/** The interface of src/adapters/cipher.js over WebCrypto. */
export function createWebCipher() {
  return {
    getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
    computeHash: async (bytes) => new Uint8Array(await crypto.subtle.digest(HASH, bytes)),
    deriveKey: (passphraseBytes, salt, iterations) =>
      deriveBytes({ name: 'PBKDF2', salt, iterations }, passphraseBytes),
    deriveSubkey: (key, salt, info) => deriveBytes({ name: 'HKDF', salt, info }, key),
    async encryptChunk(message) {
      const bytes = await runAesGcm('encrypt', message, message.plaintext);
      return { ciphertext: bytes.slice(0, -TAG_BYTES), tag: bytes.slice(-TAG_BYTES) };
    },
    decryptChunk({ ciphertext, tag, ...message }) {
      const bytes = new Uint8Array(ciphertext.length + tag.length);
      bytes.set(ciphertext);
      bytes.set(tag, ciphertext.length);
      return runAesGcm('decrypt', message, bytes).catch(() => null);
    },
  };
}
