const ALGORITHM = 'aes-256-gcm';
const HASH = 'sha256';
const KEY_BYTES = 32;
const TAG_BYTES = 16;

// Expo's native modules identify a typed array by its constructor's name, so they do not accept a Buffer.
function toUint8Array(buffer) {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

/**
 * Returns the backup cipher over a module with the API of node:crypto: react-native-quick-crypto on the phone,
 * and node:crypto itself in scripts and tests.
 */
export function createCipher(crypto) {
  return {
    getRandomBytes: (length) => crypto.randomBytes(length),
    computeHash: async (bytes) => crypto.createHash(HASH).update(bytes).digest(),

    /** PBKDF2. The callback form runs off the JavaScript thread. */
    deriveKey: (passphraseBytes, salt, iterationCount) =>
      new Promise((resolve, reject) => {
        crypto.pbkdf2(passphraseBytes, salt, iterationCount, KEY_BYTES, HASH, (error, key) =>
          error ? reject(error) : resolve(key),
        );
      }),

    /** HKDF. Node returns an ArrayBuffer and quick-crypto a Buffer; Uint8Array accepts both. */
    deriveSubkey: async (key, salt, info) =>
      new Uint8Array(crypto.hkdfSync(HASH, key, salt, info, KEY_BYTES)),

    async encryptChunk({ key, iv, plaintext, additionalData }) {
      const cipher = crypto.createCipheriv(ALGORITHM, key, iv, { authTagLength: TAG_BYTES });
      if (additionalData) cipher.setAAD(additionalData);
      const ciphertext = cipher.update(plaintext);
      // GCM is a stream mode, so final() returns no bytes.
      cipher.final();
      return { ciphertext: toUint8Array(ciphertext), tag: toUint8Array(cipher.getAuthTag()) };
    },

    /** Returns the plaintext, or null if authentication fails. */
    async decryptChunk({ key, iv, ciphertext, tag, additionalData }) {
      // quick-crypto accepts a tag of any length from 1 byte, which could be guessed.
      if (tag.length !== TAG_BYTES) return null;
      const decipher = crypto.createDecipheriv(ALGORITHM, key, iv, { authTagLength: TAG_BYTES });
      if (additionalData) decipher.setAAD(additionalData);
      decipher.setAuthTag(tag);
      const plaintext = decipher.update(ciphertext);
      try {
        decipher.final();
      } catch {
        return null;
      }
      return toUint8Array(plaintext);
    },
  };
}
