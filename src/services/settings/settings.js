import PQueue from 'p-queue';

const SETTINGS_KEY = 'settings';

export const DEFAULT_SETTINGS = {
  appearance: 'system',
  // null follows the phone's language.
  targetLanguage: null,
  notificationsEnabled: true,
  lastBackupAt: null,
};

// An update reads, merges and writes, so concurrent updates would lose values.
const updateQueue = new PQueue({ concurrency: 1 });

export async function getSettings({ keyValueStore }) {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(await keyValueStore.getItem(SETTINGS_KEY)) };
}

export async function updateSettings(context, values) {
  await updateQueue.add(async () => {
    const settings = { ...(await getSettings(context)), ...values };
    await context.keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
  });
  context.changes.publishChange('settings');
}
