import { create } from 'zustand';

/** Mirrors the `appearance` setting, so that screens outside an open library have a palette too. */
export const useAppearanceStore = create(() => ({ appearance: 'system' }));
