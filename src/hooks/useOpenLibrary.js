import { useEffect, useState } from 'react';
import { i18n } from '../i18n.js';
import { closeLibrary, openLibrary } from '../services/library/openLibrary.js';
import { getSettings } from '../services/settings/settings.js';
import { useAppearanceStore } from '../stores/appearanceStore.js';

async function applyAppearance(context) {
  const { appearance } = await getSettings(context);
  useAppearanceStore.setState({ appearance });
}

/** Opens the active library, and again after it was replaced. `context` and `error` are null while opening. */
export function useOpenLibrary(adapters) {
  const [state, setState] = useState({ context: null, error: null });
  const [attemptCount, setAttemptCount] = useState(0);

  function reopenLibrary() {
    setState({ context: null, error: null });
    setAttemptCount((count) => count + 1);
  }

  useEffect(() => {
    async function handleChange(context, topics) {
      if (topics.includes('settings')) await applyAppearance(context);
      if (!topics.includes('library')) return;
      setState({ context: null, error: null });
      // Opening deletes the previous library's directory, so its database is closed first.
      await closeLibrary(context).finally(reopenLibrary);
    }

    async function startLibrary() {
      try {
        const context = await openLibrary({ ...adapters, translateMessage: i18n.t });
        context.changes.addChangeListener((topics) => handleChange(context, topics));
        await applyAppearance(context);
        setState({ context, error: null });
        return context;
      } catch (error) {
        setState({ context: null, error });
        return null;
      }
    }

    const opening = startLibrary();
    return () => void opening.then((context) => context && closeLibrary(context));
  }, [adapters, attemptCount]);

  return { ...state, reopenLibrary };
}
