import { useEffect, useRef, useState } from 'react';
import { ControlPanel } from './ControlPanel.js';

const POLL_INTERVAL_MILLISECONDS = 500;

async function readPreviewState(frame) {
  const preview = frame.contentWindow.dogear;
  if (!preview) return null;
  const notifications = await preview.adapters.notifier.listScheduledNotifications();
  return { ...preview, values: preview.controls.getState(), notifications };
}

/** The app in a phone-sized iframe, which gives sheets and window sizes their phone values, beside the controls. */
export function PhoneFrame() {
  const frameRef = useRef(null);
  const [preview, setPreview] = useState(null);

  useEffect(() => {
    const interval = setInterval(
      () => readPreviewState(frameRef.current).then(setPreview),
      POLL_INTERVAL_MILLISECONDS,
    );
    return () => clearInterval(interval);
  }, []);

  function changeControl(name, value) {
    preview.controls.setState({ [name]: value });
    // A phone's date and permissions change while the app is in the background.
    frameRef.current.contentDocument.dispatchEvent(new Event('visibilitychange'));
    readPreviewState(frameRef.current).then(setPreview);
  }

  function reloadApp(query) {
    frameRef.current.contentWindow.location.assign(`/?${query}`);
  }

  return (
    <main className="desk">
      <iframe ref={frameRef} className="phone" title="Dogear" src={`/${location.search}`} allow="camera" />
      {preview && <ControlPanel preview={preview} onChangeControl={changeControl} onReloadApp={reloadApp} />}
    </main>
  );
}
