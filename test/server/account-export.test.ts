import { accountZip } from '@wayfellow/server/services/account-export.service';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { postMessage } from '../support/chat';
import { moveClockTo } from '../support/events';
import { fullAccount } from '../support/full-account';
import { readGpx } from '../support/gpx';
import { followLink } from '../support/links';
import { suiteServer } from '../support/suite-server';
import { logSession } from '../support/uploads';

const server = await suiteServer();

/** Each file's text, by its name. */
function unzip(bytes) {
  const files = Object.entries(unzipSync(new Uint8Array(bytes)));
  return Object.fromEntries(files.map(([name, content]) => [name, strFromU8(content)]));
}

async function exportOf(user) {
  const response = await followLink(server, (await user.post('/me/export-link')).body.url);
  return unzip(await response.arrayBuffer());
}

const gpxNames = (files) => Object.keys(files).filter((name) => name.endsWith('.gpx'));

describe('the zip', () => {
  test('holds the profile', async () => {
    const ana = await server.signUp('Zoë', { weightKg: 61 });
    expect(JSON.parse((await exportOf(ana))['profile.json'])).toEqual((await ana.get('/me')).body);
  });

  test('has something in every list, for someone who has used every feature', async () => {
    const files = await exportOf((await fullAccount(server)).ana);
    const lists = Object.keys(files).filter((name) => name.endsWith('.json'));
    expect(lists.filter((name) => JSON.parse(files[name]).length === 0)).toEqual([]);
  });

  test('has empty lists for a new account', async () => {
    const files = await exportOf(await server.signUp());
    expect(JSON.parse(files['sessions.json'])).toEqual([]);
  });

  test('holds each session and route as GPX', async () => {
    const files = await exportOf((await fullAccount(server)).ana);
    const names = gpxNames(files).map((name) => readGpx(files[name]).properties.name);
    expect(names).toEqual(['Run', 'Canal']);
  });

  test("holds nobody else's contact, words or sessions", async () => {
    const { ana, ben, group } = await fullAccount(server);
    const [message, session] = [await postMessage(ben, group, 'Not me'), await logSession(ben)];

    const everything = JSON.stringify(await exportOf(ana));

    for (const his of [ben.contact, message.text, session.id]) {
      expect(everything).not.toContain(his);
    }
  });

  test('misses none of more than a page of sessions', async () => {
    const ana = await server.signUp();
    const startedAt = server.clock.now() - 3_600_000;
    for (let count = 0; count < 51; count++) await logSession(ana, { distanceM: 210, startedAt });
    expect(gpxNames(await exportOf(ana))).toHaveLength(51);
  });

  test('misses none of three years of steps', async () => {
    const ana = await server.signUp();
    const days = Array.from({ length: 1096 }, (_, day) => day);
    await server.db.run(
      'INSERT INTO step_days (user_id, date, steps, step_goal, revision) VALUES ?',
      [days.map((day) => [ana.id, new Date(Date.UTC(2020, 0, 1 + day)), day, 8000, day])],
    );
    const stepDays = JSON.parse((await exportOf(ana))['steps.json']);
    expect(stepDays.map(({ steps }) => steps)).toEqual(days);
  });

  test('reads a track only when the download gets to it', async () => {
    const ana = await server.signUp();
    const hoursAgo = (hours) => ({ startedAt: server.clock.now() - hours * 3_600_000 });
    const [first, last] = [await logSession(ana, hoursAgo(1)), await logSession(ana, hoursAgo(2))];

    const chunks = [];
    for await (const chunk of accountZip(server.db, ana)) {
      chunks.push(chunk);
      if (strFromU8(chunk).includes('<gpx')) await ana.delete(`/sessions/${last.id}`);
    }

    expect(gpxNames(unzip(Buffer.concat(chunks)))).toEqual([expect.stringContaining(first.id)]);
  });
});

describe.each([
  ['a session', ({ session }) => `/sessions/${session.id}/gpx-link`],
  ['a route', ({ route }) => `/routes/${route.id}/gpx-link`],
  ['the zip', () => '/me/export-link'],
])('a link to %s', (_, pathOf) => {
  const NOTHING = { error: { code: 'dead_link', message: expect.any(String) } };
  const answerTo = async (url) => (await followLink(server, url)).json();

  async function issue() {
    const account = await fullAccount(server);
    const { url, expiresAt } = (await account.ana.post(pathOf(account))).body;
    return { ...account, url, expiresAt: Date.parse(expiresAt) };
  }

  test('gives nothing once it has expired', async () => {
    const { url, expiresAt } = await issue();
    moveClockTo(server, expiresAt);
    expect(await answerTo(url)).toEqual(NOTHING);
  });

  test('gives nothing with another user, expiry or signature', async () => {
    const { url, expiresAt, ana, ben } = await issue();
    const altered = [
      url.replace(ana.id, ben.id),
      url.replace(expiresAt, expiresAt + 1),
      url.slice(0, -1),
    ];
    expect(await Promise.all(altered.map(answerTo))).toEqual([NOTHING, NOTHING, NOTHING]);
  });

  test('gives nothing when it is pointed at another file', async () => {
    const { url, ana } = await issue();
    const altered = new URL(url);
    altered.pathname = `/sessions/${(await logSession(ana)).id}/track.gpx`;
    expect(await answerTo(altered)).toEqual(NOTHING);
  });

  test('gives nothing once the account is deleted', async () => {
    const { url, ana } = await issue();
    await ana.delete('/me');
    expect(await answerTo(url)).toEqual(NOTHING);
  });
});

test("nobody gets a link to someone else's session", async () => {
  const { ben, session } = await fullAccount(server);
  expect((await ben.post(`/sessions/${session.id}/gpx-link`)).status).toBe(404);
});

test('a route shared with its ends hidden gives other members no link to the whole of it', async () => {
  const { ben, route } = await fullAccount(server);
  expect((await ben.post(`/routes/${route.id}/gpx-link`)).status).toBe(404);
});
