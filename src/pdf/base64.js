// Engines limit the number of arguments of a call.
const MAX_ARGUMENT_COUNT = 8192;

export function encodeBase64(bytes) {
  const parts = [];
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    parts.push(String.fromCharCode.apply(null, bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT)));
  }
  return btoa(parts.join(''));
}

export function decodeBase64(base64) {
  const characters = atob(base64);
  const bytes = new Uint8Array(characters.length);
  for (let index = 0; index < characters.length; index += 1) bytes[index] = characters.charCodeAt(index);
  return bytes;
}
