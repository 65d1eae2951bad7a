import { expect, test } from 'vitest';
import { liveEvent, moveClockTo } from '../support/events';
import { followLink } from '../support/links';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();

async function linkFor({ organiser, path }) {
  return (await organiser.post(`${path}/results-link`)).body;
}

async function download(event) {
  return followLink(server, (await linkFor(event)).url);
}

test('the file lists finishers by rank, and then everyone else', async () => {
  const { event, ana, cleo } = await liveEvent(server);
  await Promise.all([event.run(ana, { seconds: 525 }), event.run(cleo)]);
  await event.disqualify(ana, 'Took the tram, twice');
  expect((await (await download(event)).text()).split('\r\n')).toEqual([
    'Rank,Name,Time,Seconds,Session distance (m),Status,Reason',
    '1,Cleo,0:10:00,600,2100,Finished,',
    ',Ana,0:08:20,500,2100,Disqualified,"Took the tram, twice"',
    ',Ben,,,,No result,',
    '',
  ]);
});

test('the file opens with the mark that tells a spreadsheet it is UTF-8', async () => {
  const { event } = await liveEvent(server);
  const bytes = Buffer.from(await (await download(event)).arrayBuffer());
  expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])('the name %s stays text', async (displayName) => {
  const { event, ana } = await liveEvent(server);
  await ana.patch('/me', { displayName });
  expect(await (await download(event)).text()).toContain(`,'${displayName},`);
});

test("the file is named for the event, whatever the event's name holds", async () => {
  const { event } = await liveEvent(server, { name: 'Zürich "10K"; 🏃/..' });
  expect((await download(event)).headers.get('Content-Disposition')).toBe(
    `attachment; filename="wayfellow.csv"; filename*=UTF-8''Z%C3%BCrich-10K-results.csv`,
  );
});

test('an expired link gives nothing', async () => {
  const { event } = await liveEvent(server);
  const { url, expiresAt } = await linkFor(event);
  moveClockTo(server, Date.parse(expiresAt));
  expect((await followLink(server, url)).status).toBe(403);
});

test.each(['userId', 'expires', 'signature'])(
  'a link with an altered %s gives nothing',
  async (part) => {
    const { event } = await liveEvent(server);
    const { url } = await linkFor(event);
    expect((await followLink(server, url.replace(`${part}=`, `${part}=1`))).status).toBe(403);
  },
);

test('a link opens only the file that it was made for', async () => {
  const { event } = await liveEvent(server);
  const { event: other } = await liveEvent(server);
  const { url } = await linkFor(event);
  const reply = await followLink(server, url.replace(event.id, other.id));
  expect((await reply.json()).error.code).toBe('dead_link');
});

test("a link dies with its holder's account", async () => {
  const { event } = await liveEvent(server);
  const { url } = await linkFor(event);
  await server.db.run('DELETE FROM users WHERE id = ?', [event.organiser.id]);
  expect((await followLink(server, url)).status).toBe(403);
});
