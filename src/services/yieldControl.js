const MAX_BUSY_MILLISECONDS = 30;

/** Returns a function to await between units of work. It lets the UI run once per MAX_BUSY_MILLISECONDS. */
export function createYieldControl() {
  let lastYieldTime = Date.now();
  return async function yieldControl() {
    if (Date.now() - lastYieldTime < MAX_BUSY_MILLISECONDS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldTime = Date.now();
  };
}
