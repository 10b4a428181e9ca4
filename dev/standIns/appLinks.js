/** `openLink(url)` acts as the phone's camera does when it scans a label. */
export function createFakeAppLinks() {
  const listeners = new Set();
  return {
    openLink: (url) => listeners.forEach((listener) => listener(url)),
    addLinkListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
