import { PACK_DOWNLOAD_TIMED_OUT } from './packErrors.js';

/** Google's figure for one ML Kit language model. The library reports no size. */
export const PACK_SIZE_MEGABYTES = 30;

export const DECLINED_PACKS_KEY = 'declinedLanguagePacks';

// A download outlives the screen that started it, so its state is held for each translator, by language.
const downloadStatesByTranslator = new WeakMap();

function getDownloadStates({ translator }) {
  if (!downloadStatesByTranslator.has(translator)) downloadStatesByTranslator.set(translator, new Map());
  return downloadStatesByTranslator.get(translator);
}

function setDownloadState(context, languages, state) {
  languages.forEach((language) => getDownloadStates(context).set(language, state));
  context.changes.publishChange('translation');
}

async function loadDeclinedLanguages({ keyValueStore }) {
  return JSON.parse(await keyValueStore.getItem(DECLINED_PACKS_KEY)) ?? [];
}

export function listLanguagePacks({ translator }) {
  return translator.listLanguagePacks();
}

/**
 * Returns { state, missingLanguages } for the packs of `languages` together. The state is 'installed',
 * 'offered', 'declined', 'downloading', 'offline', 'failed' or 'timedOut'.
 */
export async function getPackStatus(context, languages) {
  const installedLanguages = await listLanguagePacks(context);
  const missingLanguages = languages.filter((language) => !installedLanguages.includes(language));
  if (missingLanguages.length === 0) return { state: 'installed', missingLanguages };

  const declinedLanguages = await loadDeclinedLanguages(context);
  const isDeclined = missingLanguages.every((language) => declinedLanguages.includes(language));
  const downloadState = missingLanguages
    .map((language) => getDownloadStates(context).get(language))
    .find(Boolean);
  return { state: downloadState ?? (isDeclined ? 'declined' : 'offered'), missingLanguages };
}

/** Returns the state that the download ended in, or null after success. */
async function runDownload({ connectivity, translator }, languages) {
  try {
    if (!(await connectivity.isConnected())) return 'offline';
    for (const language of languages) await translator.downloadLanguagePack(language);
    return null;
  } catch (error) {
    return error.code === PACK_DOWNLOAD_TIMED_OUT ? 'timedOut' : 'failed';
  }
}

/**
 * Downloads the packs that are not already downloading, and returns whether it installed them.
 * A failure does not reject: getPackStatus reports it.
 */
export async function downloadLanguagePacks(context, languages) {
  const idleLanguages = languages.filter(
    (language) => getDownloadStates(context).get(language) !== 'downloading',
  );
  if (idleLanguages.length === 0) return false;
  setDownloadState(context, idleLanguages, 'downloading');
  const failureState = await runDownload(context, idleLanguages);
  setDownloadState(context, idleLanguages, failureState);
  return failureState === null;
}

/** Records that the user dismissed the offer, so that it is not made again. */
export async function declineLanguagePacks(context, languages) {
  const declinedLanguages = new Set([...(await loadDeclinedLanguages(context)), ...languages]);
  await context.keyValueStore.setItem(DECLINED_PACKS_KEY, JSON.stringify([...declinedLanguages]));
  setDownloadState(context, languages, null);
}

export async function deleteLanguagePack(context, language) {
  await context.translator.deleteLanguagePack(language);
  setDownloadState(context, [language], null);
}
