const PROGRESS_INTERVAL_MILLISECONDS = 250;

/** Returns a function that gives true at most once per PROGRESS_INTERVAL_MILLISECONDS. */
export function createProgressThrottle() {
  let lastReportTime = Date.now();
  return function isReportDue() {
    if (Math.abs(Date.now() - lastReportTime) < PROGRESS_INTERVAL_MILLISECONDS) return false;
    lastReportTime = Date.now();
    return true;
  };
}
