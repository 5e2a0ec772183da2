const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** The wait after so many failures in a row. Jitter keeps a fleet of devices from returning at one instant. */
export function backoff(failures) {
  const ceiling = Math.min(INITIAL_DELAY_MS * 2 ** (failures - 1), MAX_DELAY_MS);
  return ceiling * (0.5 + Math.random() / 2);
}
