import { onTestFinished, vi } from 'vitest';

/** For a test that causes a fault on purpose. */
export function muteFaultLog() {
  const log = vi.spyOn(console, 'warn').mockReturnValue();
  onTestFinished(() => log.mockRestore());
}
