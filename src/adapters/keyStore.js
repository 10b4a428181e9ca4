const ITEM_NAME = 'backupKey';

/** Stores { key, salt, iterationCount } as one item of `storage`, which has getItem, setItem and removeItem. */
export function createKeyStore(storage) {
  return {
    async loadKey() {
      const stored = JSON.parse(await storage.getItem(ITEM_NAME));
      return stored && { ...stored, key: Uint8Array.from(stored.key), salt: Uint8Array.from(stored.salt) };
    },
    saveKey: ({ key, salt, iterationCount }) =>
      storage.setItem(
        ITEM_NAME,
        JSON.stringify({ key: Array.from(key), salt: Array.from(salt), iterationCount }),
      ),
    deleteKey: () => storage.removeItem(ITEM_NAME),
  };
}
