import { afterAll } from 'vitest';
import { startTestServer } from './server';

/** A server for one Vitest file: `const server = await suiteServer();` at its top. */
export async function suiteServer(options = {}) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
