import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { App } from '../../src/App.js';
import { i18n, setAppLanguage } from '../../src/i18n.js';
import { closeLibrary, openLibrary } from '../../src/services/library/openLibrary.js';
import { listProducts } from '../../src/services/products/products.js';
import { createPreviewAdapters } from '../adapters/createPreviewAdapters.js';
import { loadSampleHome } from '../sample/loadSampleHome.js';
import { createSessionControls } from './sessionControls.js';

// After a reload, the previous page releases its lock a moment later.
const TAB_LOCK_TIMEOUT_MILLISECONDS = 3000;

/** Resolves to whether this tab got the lock, which it then holds until it closes. */
function acquireTabLock() {
  return new Promise((resolve) => {
    const holdLock = () => new Promise(() => resolve(true));
    const signal = AbortSignal.timeout(TAB_LOCK_TIMEOUT_MILLISECONDS);
    navigator.locks.request('dogear-preview', { signal }, holdLock).catch(() => resolve(false));
  });
}

async function loadSampleIfEmpty(adapters) {
  const context = await openLibrary({ ...adapters, translateMessage: i18n.t });
  if ((await listProducts(context)).length === 0) await loadSampleHome(context);
  await closeLibrary(context);
}

function applyLanguage(languageCode) {
  setAppLanguage(languageCode);
  document.documentElement.lang = i18n.language;
  document.documentElement.dir = i18n.dir();
}

async function startPreview(showMessage) {
  if (!(await acquireTabLock())) {
    showMessage('The Dogear preview is open in another tab. Close that tab, then reload this one.');
    return null;
  }
  const searchParameters = new URLSearchParams(location.search);
  const controls = createSessionControls(searchParameters);
  const languageCode = new Intl.Locale(searchParameters.get('language') ?? navigator.language).language;
  const adapters = createPreviewAdapters({ controls, languageCode });
  applyLanguage(languageCode);
  // The control panel, browser flows and screenshots drive the stand-ins through this object.
  window.dogear = { controls, adapters };
  if (searchParameters.get('scenario') === 'sample') {
    showMessage('Loading the sample home…');
    // The sample home's owner has already answered the question about alerts.
    controls.setState({
      notificationPermission: searchParameters.get('notificationPermission') ?? 'granted',
    });
    await loadSampleIfEmpty(adapters);
  }
  // The parameters apply once, so that a reload after "Delete all data" stays empty.
  history.replaceState(null, '', searchParameters.has('language') ? `/?language=${languageCode}` : '/');
  return adapters;
}

export function PreviewApp() {
  const [adapters, setAdapters] = useState(null);
  const [message, setMessage] = useState('');

  useEffect(() => {
    if (!window.dogear) startPreview(setMessage).then(setAdapters);
  }, []);

  if (!adapters) return <p className="message">{message}</p>;
  return (
    // react-native-web mirrors start and end styles only under a View that has `dir`.
    <View dir={i18n.dir()} style={{ flex: 1 }}>
      <App adapters={adapters} />
    </View>
  );
}
