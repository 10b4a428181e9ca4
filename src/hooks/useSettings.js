import { getSettings } from '../services/settings/settings.js';
import { useServiceQuery } from './useServiceQuery.js';

/** Returns the settings, or undefined until they are loaded. */
export function useSettings() {
  return useServiceQuery(getSettings, [], { topics: ['settings'] }).data;
}
