import { beforeEach, describe, expect, test } from 'vitest';
import appConfig from '../../app/app.config';
import { foundGroup, makeInvite } from '../support/groups';
import { suiteServer } from '../support/suite-server';

const FINGERPRINTS = ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':'));

const unpublished = await suiteServer();
const server = await suiteServer({
  env: {
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', ').toLowerCase(),
    APP_STORE_URL: 'https://app-store.test/wayfellow',
  },
});

async function invited(fields = {}, inviterName = 'Ana') {
  const ana = await server.signUp(inviterName);
  const { code } = await makeInvite(ana, await foundGroup(server, ana, [], fields));
  return { ana, code };
}

async function openLink(code) {
  const response = await fetch(`${server.url}/join/${code}`);
  return { status: response.status, page: await response.text() };
}

describe('the landing page', () => {
  beforeEach(() => server.db.run('DELETE FROM rate_limits'));

  test('names the group', async () => {
    const { code } = await invited();
    expect((await openLink(code)).page).toContain('<title>Join Dawn Patrol on Wayfellow</title>');
  });

  test('shows the code to type', async () => {
    const { code } = await invited();
    expect((await openLink(code)).page).toContain(`${code.slice(0, 4)}-${code.slice(4)}`);
  });

  test('links to the app, and to the stores that are set', async () => {
    const { code } = await invited();
    expect((await openLink(code)).page.match(/(?<=href=")[^"]*/g)).toEqual([
      `wayfellow://join/${code}`,
      'https://app-store.test/wayfellow',
    ]);
  });

  test('of an invite to the app names the inviter', async () => {
    const { code } = await makeInvite(await server.signUp('Ana'));
    expect((await openLink(code)).page).toContain('<title>Join Ana on Wayfellow</title>');
  });

  test('keeps HTML in names and descriptions as text', async () => {
    const markup = '"></title><img src=x>';
    const { code } = await invited({ name: markup, description: markup }, markup);
    const { page } = await openLink(code);
    expect(page).not.toContain('<img');
    expect(page).toContain('&quot;&gt;&lt;/title&gt;&lt;img src=x&gt;');
  });

  test('of an expired invite says so, and nothing of the group', async () => {
    const { ana, code } = await invited();
    await ana.delete(`/invites/${code}`);
    const { page } = await openLink(code);
    expect(page).toContain('Invite expired');
    expect(page).not.toContain('Dawn Patrol');
  });

  test.each(['ZZZZZZZZ', 'ZZZ'])('of the unknown code %s says so', async (code) => {
    expect(await openLink(code)).toEqual({
      status: 404,
      page: expect.stringContaining('Invite not found'),
    });
  });

  test('opens for a whole club on one network', async () => {
    const { code } = await invited();
    const visits = await Promise.all(Array.from({ length: 40 }, () => openLink(code)));
    expect(visits.map(({ status }) => status)).toEqual(Array(40).fill(200));
  });

  test("shares the API's limit on wrong codes", async () => {
    const { code } = await invited();
    await Promise.all(Array.from({ length: 20 }, (_, n) => openLink(`GUESS${100 + n}`)));
    expect((await openLink(code)).status).toBe(429);
    expect((await server.guest.get(`/invites/${code}`)).status).toBe(429);
  });
});

test("iOS is told that invite links are the app's", async () => {
  const { body } = await server.guest.get('/.well-known/apple-app-site-association');
  expect(body.applinks.details).toEqual([
    { appIDs: [`ABCDE12345.${appConfig.ios.bundleIdentifier}`], components: [{ '/': '/join/*' }] },
  ]);
});

test("Android is told the app's package and certificates", async () => {
  expect((await server.guest.get('/.well-known/assetlinks.json')).body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: appConfig.android.package,
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    },
  ]);
});

test.each(['apple-app-site-association', 'assetlinks.json'])(
  '%s is not served without its setting',
  async (file) => {
    expect((await unpublished.guest.get(`/.well-known/${file}`)).status).toBe(404);
  },
);
