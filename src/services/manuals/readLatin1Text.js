/** Returns a byte range as one character a byte. Engines limit a call's arguments, so keep `length` small. */
export async function readLatin1Text(fileStore, path, offset, length) {
  return String.fromCharCode.apply(null, await fileStore.readRange(path, offset, length));
}
