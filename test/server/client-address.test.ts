import { expect, test } from 'vitest';
import { suiteServer } from '../support/suite-server';

const WRONG_CODES_ALLOWED = 20;

const [direct, behindProxy, behindTwoProxies] = await Promise.all(
  ['0', '1', '2'].map((TRUSTED_PROXIES) => suiteServer({ env: { TRUSTED_PROXIES } })),
);

/** Guesses an invite code as a guest, which is limited by address. */
async function guess(server, forwardedFor) {
  const headers = { 'X-Forwarded-For': forwardedFor };
  return (await server.guest.get('/invites/AAAAAAAA', undefined, headers)).body.error.code;
}

async function useUpGuesses(server, forwardedFor) {
  for (let tries = 0; tries < WRONG_CODES_ALLOWED; tries++) await guess(server, forwardedFor);
}

test("behind a proxy, one client's limit leaves another alone", async () => {
  await useUpGuesses(behindProxy, '192.0.2.1');

  expect(await guess(behindProxy, '192.0.2.1')).toBe('rate_limited');
  expect(await guess(behindProxy, '192.0.2.2')).toBe('not_found');
});

test("a forged address ahead of the proxy's doesn't lift a limit", async () => {
  await useUpGuesses(behindProxy, '192.0.2.3');

  expect(await guess(behindProxy, '198.51.100.1, 192.0.2.3')).toBe('rate_limited');
});

test("forging someone's address doesn't use up their tries", async () => {
  await useUpGuesses(behindProxy, '192.0.2.4, 192.0.2.5');

  expect(await guess(behindProxy, '192.0.2.4')).toBe('not_found');
});

test('with no proxy, the forwarding header is ignored', async () => {
  await useUpGuesses(direct, '192.0.2.1');

  expect(await guess(direct, '192.0.2.2')).toBe('rate_limited');
});

test('behind two proxies, the client is whom the outer one heard from', async () => {
  await useUpGuesses(behindTwoProxies, '192.0.2.1, 203.0.113.1');

  expect(await guess(behindTwoProxies, '192.0.2.2, 192.0.2.1, 203.0.113.2')).toBe('rate_limited');
  expect(await guess(behindTwoProxies, '192.0.2.2, 203.0.113.1')).toBe('not_found');
});

test('the addresses of one IPv6 network share a limit', async () => {
  await useUpGuesses(behindProxy, '2001:db8::1');

  expect(await guess(behindProxy, '2001:db8:0:0:a:b:c:d')).toBe('rate_limited');
  expect(await guess(behindProxy, '2001:db8:0:1::1')).toBe('not_found');
});

test('IPv4 clients stay apart when they are written as IPv6', async () => {
  await useUpGuesses(behindProxy, '::ffff:192.0.2.6');

  expect(await guess(behindProxy, '::ffff:192.0.2.7')).toBe('not_found');
});
