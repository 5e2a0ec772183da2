const TIMEOUT_MS = 15_000;
const PROBE_DELAY_MS = 5000;

/**
 * Calls `onTimeout` 15 s after the last progress. No progress is reported while a socket's send buffer drains, so during
 * that time an answered `probe()` counts as progress. `probe` resolves to whether the server answered.
 */
export function startStallTimer({ onTimeout, probe }) {
  let timeoutTimer;
  let probeTimer;
  let drainDeadline = 0;

  function clearTimers() {
    clearTimeout(timeoutTimer);
    clearTimeout(probeTimer);
  }

  async function probeLink() {
    const isReachable = await probe();
    if (isReachable && Date.now() < drainDeadline) restartTimers();
  }

  function restartTimers() {
    clearTimers();
    timeoutTimer = setTimeout(onTimeout, TIMEOUT_MS);
    if (Date.now() + PROBE_DELAY_MS < drainDeadline) probeTimer = setTimeout(probeLink, PROBE_DELAY_MS);
  }

  restartTimers();
  return {
    /** `drainTimeMs` is the longest that the bytes written so far may take to leave the send buffer. */
    recordProgress(drainTimeMs) {
      drainDeadline = Date.now() + drainTimeMs;
      restartTimers();
    },

    stop() {
      drainDeadline = 0;
      clearTimers();
    },
  };
}
