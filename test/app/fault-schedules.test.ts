import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import { readMessages } from '../support/chat';
import { everyPage, foundGroup } from '../support/groups';
import { suiteServer } from '../support/suite-server';
import { createLossyLink } from './support/lossy-link';
import { phoneOf } from './support/mover';
import { liveThrough, schedules } from './support/rough-day';

const SCHEDULE_COUNT = Number(process.env.SCHEDULES ?? 36);
const startAt = Date.parse('2026-06-03T06:00:00Z');

const server = await suiteServer({ clock: new SimulatedClock({ startAt }) });

const outline = (sessions) =>
  sessions
    .map(({ id, title, distanceM }) => ({ id, title, distanceM: Math.round(distanceM) }))
    .toSorted((a, b) => a.id.localeCompare(b.id));

async function recover({ mover, link }) {
  link.loseReplies(0);
  mover.phone.set({ isOnline: true, isLocked: false });
  await expect.poll(() => mover.sync().then(() => mover.account.outbox.unsyncedCount())).toBe(0);
}

async function losesAndDoublesNothing(schedule) {
  // A thousand sign-ins from one address would be refused.
  await server.db.run('DELETE FROM rate_limits');
  const user = await server.signUp();
  const group = await foundGroup(server, user);
  const link = createLossyLink();
  const clock = new SimulatedClock({ startAt, speed: 0 });
  const mover = await phoneOf(server, user, { clock, ...link.transport });

  const { sessions, messages } = await liveThrough(schedule, { mover, link, groupId: group.id });
  await recover({ mover, link });

  const onPhone = mover.sessions.page(null, 100);
  mover.phone.kill();
  const onServer = await everyPage(user, '/sessions');
  const chat = await readMessages(user, group, 'after=0');
  const board = await user.get(`/groups/${group.id}/leaderboard`);
  const recountM = onServer.reduce((sum, { distanceM }) => sum + distanceM, 0);

  expect(outline(onPhone)).toEqual(outline(sessions));
  expect(outline(onServer)).toEqual(outline(sessions));
  expect(chat.map(({ text }) => text)).toEqual(messages);
  expect(board.body.me.distanceM).toBeCloseTo(recountM, 0);
}

test(
  `${SCHEDULE_COUNT} schedules of kills, lost replies and network flaps lose and double nothing`,
  { timeout: SCHEDULE_COUNT * 5000 },
  () =>
    fc.assert(fc.asyncProperty(schedules, losesAndDoublesNothing), {
      seed: 8,
      numRuns: SCHEDULE_COUNT,
      endOnFailure: true,
    }),
);
