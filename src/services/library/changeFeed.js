/** Tells screens and background tasks which topics ('products', 'manuals', ...) a service has just written. */
export function createChangeFeed() {
  const listeners = new Set();
  return {
    publishChange(...topics) {
      [...listeners].forEach((listener) => listener(topics));
    },
    /** Returns a function that removes the listener. */
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
