import { create } from 'zustand';

// Clears the tab bar and a form's footer button.
export const DEFAULT_TOAST_OFFSET = 88;

export const useToastStore = create(() => ({ bottomOffset: DEFAULT_TOAST_OFFSET }));
