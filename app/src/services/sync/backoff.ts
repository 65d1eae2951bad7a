const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 5 * 60_000;

/** Doubles with each failure. Half of it is random, so that phones don't all return at once. */
export function backoffMs(failures: number): number {
  const ceiling = Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);
  return (ceiling * (1 + Math.random())) / 2;
}
