export const PHONE_VIEWPORT = { width: 390, height: 844 };

const OPEN_TIMEOUT_MILLISECONDS = 240_000;

/** Opens the preview with query `parameters` (`scenario` and controls), and waits for the tabs. */
export async function openPreview(page, parameters = {}) {
  // Live reload would restart a flow whenever a source file is saved.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  const query = new URLSearchParams({ notificationPermission: 'granted', ...parameters });
  await page.goto(`/?${query}`, { timeout: OPEN_TIMEOUT_MILLISECONDS });
  await page.getByRole('tablist').waitFor({ timeout: OPEN_TIMEOUT_MILLISECONDS });
}

/** Changes stand-in controls, and tells the app that it has returned to the foreground. */
export function setControls(page, values) {
  return page.evaluate((newValues) => {
    window.dogear.controls.setState(newValues);
    document.dispatchEvent(new Event('visibilitychange'));
  }, values);
}

/** Runs `openPicker`, and answers the file chooser with `files`: paths, or { name, mimeType, buffer }. */
export async function chooseFiles(page, openPicker, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(files);
}
