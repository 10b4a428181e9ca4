import { createStore } from 'zustand/vanilla';

/** The switches that stand-ins read, with their values. The first value of each is the default. */
export const CONTROL_OPTIONS = {
  network: ['online', 'offline'],
  cameraPermission: ['granted', 'undetermined', 'denied'],
  cameraStatus: ['working', 'broken'],
  cameraSubject: ['manual', 'label'],
  notificationPermission: ['undetermined', 'granted', 'denied'],
  drive: ['available', 'unavailable'],
  billing: ['grant', 'refuse', 'cancel', 'pending', 'delay', 'unavailable'],
  languageModel: ['unavailable', 'echo'],
  packDownload: ['succeed', 'fail', 'timeout', 'delay'],
};

/** Returns a store of the switches, plus `today` (YYYY-MM-DD, or null for the real date). */
export function createControls(initialValues = {}) {
  const defaults = Object.entries(CONTROL_OPTIONS).map(([name, values]) => [name, values[0]]);
  return createStore(() => ({ ...Object.fromEntries(defaults), today: null, ...initialValues }));
}
