import { deleteBackupKey } from '../backup/backupKey.js';
import { activateLibrary } from '../library/activeLibrary.js';
import { PROMPT_ANSWERED_KEY } from '../reminders/notificationPermission.js';
import { DECLINED_PACKS_KEY } from '../translation/languagePacks.js';
import { DEFAULT_SETTINGS, updateSettings } from './settings.js';

// The user's answers to one-time questions. Purchases have their own key, which stays.
const PREFERENCE_KEYS = [PROMPT_ANSWERED_KEY, DECLINED_PACKS_KEY];

/**
 * Deletes everything except purchases and language packs. Activating an empty library comes last and is one write:
 * an interruption before it leaves the library whole, and after it the next start deletes the old directory.
 */
export async function deleteAllData(context) {
  // First, because it frees the space that the writes below need on a full disk.
  await context.fileStore.clearSystemCache();
  await deleteBackupKey(context);
  await updateSettings(context, DEFAULT_SETTINGS);
  for (const key of PREFERENCE_KEYS) await context.keyValueStore.removeItem(key);
  // This removes delivered notifications. The new library's first sync cancels any that the old one scheduled again.
  await context.notifier.clearNotifications();
  await activateLibrary(context, context.idGenerator.createId());
}
