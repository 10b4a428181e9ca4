/** Waits until the viewer's page and every mounted thumbnail show their images. */
export function waitForPageImages(page) {
  return page.waitForFunction(() => {
    const frames = [...document.querySelectorAll('[data-testid=page-image], [data-testid=page-button]')];
    return frames.length > 0 && frames.every((frame) => frame.querySelector('img')?.complete);
  });
}
