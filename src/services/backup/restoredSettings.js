// Settings live outside the library, so the write that commits a restore cannot replace them. They wait in a
// file in the new library, and each start applies that file until one has deleted it.
import { z } from 'zod';
import { resolveLibraryPath } from '../library/paths.js';
import { DEFAULT_SETTINGS, getSettings, updateSettings } from '../settings/settings.js';
import { resetBackupStatus } from './backupStatus.js';

const PENDING_SETTINGS_FILE_NAME = 'restoredSettings.json';

// Parsing drops every other key, and replaces a missing or invalid value with its default.
const backedUpSettingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch(DEFAULT_SETTINGS.appearance),
  targetLanguage: z.string().nullable().catch(DEFAULT_SETTINGS.targetLanguage),
  notificationsEnabled: z.boolean().catch(DEFAULT_SETTINGS.notificationsEnabled),
});

export async function getBackedUpSettings(context) {
  return backedUpSettingsSchema.parse(await getSettings(context));
}

/** Writes the manifest's settings into the library `libraryId`, which is not active yet. */
export function stageRestoredSettings({ fileStore }, libraryId, manifest) {
  const json = JSON.stringify({
    settings: backedUpSettingsSchema.parse(manifest.settings),
    createdAt: new Date(manifest.createdAt).toISOString(),
  });
  const path = resolveLibraryPath({ libraryId }, PENDING_SETTINGS_FILE_NAME);
  return fileStore.appendBytes(path, new TextEncoder().encode(json));
}

export async function applyRestoredSettings(context) {
  const path = resolveLibraryPath(context, PENDING_SETTINGS_FILE_NAME);
  const byteLength = await context.fileStore.getFileSize(path);
  if (!byteLength) return;
  const bytes = await context.fileStore.readRange(path, 0, byteLength);
  const { settings, createdAt } = JSON.parse(new TextDecoder().decode(bytes));
  await updateSettings(context, settings);
  await resetBackupStatus(context, createdAt);
  await context.fileStore.deleteFile(path);
}
