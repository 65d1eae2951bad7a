import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, test as base } from '@playwright/test';
import { createScratchDatabase } from '../../dev/database';

async function freePorts(count) {
  const probes = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(probes.map((probe) => once(probe, 'listening')));
  const ports = probes.map((probe) => String(probe.address().port));
  await Promise.all(probes.map((probe) => once(probe.close(), 'close')));
  return ports;
}

async function runDevCommand({ browser }, provide) {
  const database = await createScratchDatabase();
  const [PORT, DESK_PORT, PREVIEW_PORT] = await freePorts(3);
  const DEV_DATABASE = new URL(database.url).pathname.slice(1);
  const command = spawn(process.execPath, ['--import', 'tsx', 'index.ts', '--no-phone'], {
    cwd: 'dev',
    env: { ...process.env, PORT, DESK_PORT, PREVIEW_PORT, DEV_DATABASE, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(command, 'close');
  let output = '';
  command.stdout.on('data', (text) => (output += text));

  async function openPreview() {
    const page = await browser.newPage();
    await page.goto(`http://127.0.0.1:${PREVIEW_PORT}/phone.html`, { timeout: 0 });
    return page;
  }

  try {
    await expect.poll(() => output, { timeout: 120_000 }).toMatch('The API is ready');
    await expect.poll(() => output, { timeout: 120_000 }).toMatch('Waiting on');
    await provide({ openPreview, databaseUrl: database.url });
  } finally {
    command.kill();
    await exited;
    await database.drop();
  }
}

/** Gives the tests one `dev`: what `npm run dev` starts, on free ports and a scratch database. */
export const test = base.extend({ dev: [runDevCommand, { scope: 'worker' }] });
