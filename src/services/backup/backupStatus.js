import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import PQueue from 'p-queue';
import { countRows, selectManualSummary } from '../../database/backupTables.js';
import { getTimestamp } from '../dates.js';
import { getSettings, updateSettings } from '../settings/settings.js';

const NOTICE_DELAY_DAYS = 30;

// Holds { firstChangeAt, lastChangeAt, dismissedAt } while there are changes that no backup holds.
const PENDING_CHANGES_KEY = 'backupPendingChanges';
const USER_DATA_TOPICS = ['products', 'capture', 'questions', 'reminders'];

// An update reads, merges and writes, so concurrent updates would lose values.
const statusQueue = new PQueue({ concurrency: 1 });

async function loadPendingChanges({ keyValueStore }) {
  return JSON.parse(await keyValueStore.getItem(PENDING_CHANGES_KEY));
}

function savePendingChanges({ keyValueStore }, pendingChanges) {
  return keyValueStore.setItem(PENDING_CHANGES_KEY, JSON.stringify(pendingChanges));
}

async function updatePendingChanges(context, update) {
  await statusQueue.add(async () => savePendingChanges(context, update(await loadPendingChanges(context))));
  context.changes.publishChange('backup');
}

function countDaysSince({ clock }, timestamp) {
  return Math.max(0, differenceInCalendarDays(clock.getCurrentTime(), new Date(timestamp)));
}

/** Records when the user's data changes. Returns an async function that stops the tracking. */
export function startChangeTracking(context) {
  let manualSummary;

  // A failed write only delays the notice, and the next change repeats it.
  const enqueueTask = (task) => statusQueue.add(task).catch(() => {});

  async function hasManualListChanged() {
    const previousSummary = manualSummary;
    manualSummary = await selectManualSummary(context.database);
    return manualSummary !== previousSummary;
  }

  // Rebuilding an index, as after a restore, is no change of the user's. It publishes 'manuals' for its progress
  // and then 'index' with 'reminders'. A replaced page publishes 'index' together with 'manuals'.
  async function isUserChange(topics) {
    if (topics.includes('manuals') && (await hasManualListChanged())) return true;
    if (topics.includes('index')) return topics.includes('manuals');
    return topics.some((topic) => USER_DATA_TOPICS.includes(topic));
  }

  enqueueTask(hasManualListChanged);
  const removeListener = context.changes.addChangeListener((topics) => {
    const timestamp = getTimestamp(context);
    enqueueTask(async () => {
      if (!(await isUserChange(topics))) return;
      const pendingChanges = await loadPendingChanges(context);
      await savePendingChanges(context, {
        firstChangeAt: timestamp,
        ...pendingChanges,
        lastChangeAt: timestamp,
      });
      if (pendingChanges === null) context.changes.publishChange('backup');
    });
  });

  return async () => {
    removeListener();
    await statusQueue.onIdle();
  };
}

/** Returns { daysSinceBackup (null if never), hasPendingChanges, isNoticeDue }. */
export async function getBackupStatus(context) {
  const { lastBackupAt } = await getSettings(context);
  const pendingChanges = await statusQueue.add(() => loadPendingChanges(context));
  const noticeStartedAt = pendingChanges?.dismissedAt ?? pendingChanges?.firstChangeAt;
  return {
    daysSinceBackup: lastBackupAt === null ? null : countDaysSince(context, lastBackupAt),
    hasPendingChanges: pendingChanges !== null,
    isNoticeDue:
      pendingChanges !== null &&
      countDaysSince(context, noticeStartedAt) >= NOTICE_DELAY_DAYS &&
      (await countRows(context.database, 'products')) > 0,
  };
}

/** Hides the notice for another NOTICE_DELAY_DAYS. */
export function dismissBackupNotice(context) {
  const dismissedAt = getTimestamp(context);
  return updatePendingChanges(
    context,
    (pendingChanges) => pendingChanges && { ...pendingChanges, dismissedAt },
  );
}

/** Records the user's confirmation that the backup made at `createdAt` is in their drive. */
export async function confirmBackupSaved(context, { createdAt }) {
  await updateSettings(context, { lastBackupAt: createdAt });
  await updatePendingChanges(context, (pendingChanges) => {
    const lastChangeAt = pendingChanges?.lastChangeAt;
    return lastChangeAt > createdAt ? { firstChangeAt: lastChangeAt, lastChangeAt } : null;
  });
}

/** Starts the status anew for a library that equals the backup made at `lastBackupAt` (null for none). */
export async function resetBackupStatus(context, lastBackupAt) {
  await updateSettings(context, { lastBackupAt });
  await updatePendingChanges(context, () => null);
}
