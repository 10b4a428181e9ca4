import { createControls } from '../standIns/controls.js';

const STORAGE_KEY = 'previewControls';

/** Returns controls that survive a reload. Query parameters such as `?network=offline` set them. */
export function createSessionControls(searchParameters) {
  const controls = createControls(JSON.parse(sessionStorage.getItem(STORAGE_KEY)) ?? {});
  controls.subscribe((values) => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(values)));
  const entries = [...searchParameters].filter(([name]) => name in controls.getState());
  controls.setState(Object.fromEntries(entries));
  return controls;
}
