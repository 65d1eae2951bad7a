/** For a failure in work that no screen is waiting on. It goes to the phone's log. */
export function logFault(error: unknown): void {
  console.warn(error);
}
