import crypto from 'node:crypto';
import { createWebCipher } from '../../dev/standIns/webCipher.js';
import { createCipher } from '../../src/adapters/cipher.js';

const phoneCipher = createCipher(crypto);
const webCipher = createWebCipher();
const key = Buffer.alloc(32, 1);
const salt = Buffer.alloc(16, 2);
const message = { key, iv: Buffer.alloc(12, 3), additionalData: salt, plaintext: Buffer.from('manual') };

test.each([
  ['computeHash', [salt]],
  ['deriveKey', [key, salt, 10]],
  ['deriveSubkey', [key, salt, salt]],
])('%s gives the same bytes as the phone cipher', async (name, parameters) => {
  expect([...(await webCipher[name](...parameters))]).toEqual([...(await phoneCipher[name](...parameters))]);
});

test.each([
  ['preview', 'phone', webCipher, phoneCipher],
  ['phone', 'preview', phoneCipher, webCipher],
])(
  'a chunk from the %s cipher decrypts with the %s cipher',
  async (writerName, readerName, writer, reader) => {
    const plaintext = await reader.decryptChunk({ ...message, ...(await writer.encryptChunk(message)) });

    expect(Buffer.from(plaintext).toString()).toBe('manual');
  },
);

test('returns null for a wrong tag', async () => {
  const { ciphertext } = await webCipher.encryptChunk(message);

  expect(await webCipher.decryptChunk({ ...message, ciphertext, tag: salt })).toBeNull();
});
