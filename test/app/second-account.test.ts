import { localDateOf } from '@wayfellow/core';
import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { databaseNameOf } from '@/services/account-base';
import { takeSteps } from '../../dev/stand-ins/step-counter';
import { readMessages } from '../support/chat';
import { groupOfTwo } from '../support/groups';
import { suiteServer } from '../support/suite-server';
import { phoneOf, signIn } from './support/mover';

const server = await suiteServer();

async function countSteps({ account }) {
  account.habits.pedometer.start();
  await account.habits.pedometer.refresh();
}

async function handOver(mover, user) {
  await mover.wayfellow.auth.signOut();
  mover.phone.set({ isOnline: true });
  await signIn(mover, server, user.contact);
  await countSteps(mover);
  await mover.sync();
}

/** Ana leaves unsent work of every kind on her phone. Ben, who is in her group, signs in on it. */
async function anasPhoneWithBen() {
  const { ana, ben, group } = await groupOfTwo(server);
  const mover = await phoneOf(server, ana);
  const { account, phone } = mover;
  const yesterday = localDateOf(phone.clock.now() - millisecondsInDay);
  phone.set({ isOnline: false, stepsByDate: { [yesterday]: 9000 } });

  const sessionId = await mover.saveSession();
  takeSteps(phone, 4000);
  await countSteps(mover);
  account.chat.send(group.id, { text: 'Unsent by Ana' });
  account.chat.saveDraft(group.id, 'Drafted by Ana');
  account.reports.file({ targetType: 'other', text: 'Reported by Ana' });
  account.profile.update({ weightKg: 61 });
  await mover.start();

  await handOver(mover, ben);
  return { ana, ben, group, mover, phone, sessionId };
}

function recentSteps({ account, phone }) {
  const days = account.habits.stepDays.recent(localDateOf(phone.clock.now()), 8000);
  return days.map(({ steps }) => steps).filter(Boolean);
}

describe('a second account on the same phone', () => {
  test("stores nothing of the first's, in any table", async () => {
    const { ana, ben, phone, sessionId } = await anasPhoneWithBen();

    const file = Buffer.from(new Map(phone.readDisk().databases).get(databaseNameOf(ben.id)));

    expect([ana.contact, sessionId, 'by Ana'].filter((hers) => file.includes(hers))).toEqual([]);
  });

  test("sees none of the first's sessions, recording, drafts, reports or steps", async () => {
    const { group, mover } = await anasPhoneWithBen();

    expect({
      sessions: mover.sessions.page(null, 10),
      recording: mover.recording,
      draft: mover.account.chat.draft(group.id),
      reports: mover.account.reports.queued(),
      steps: recentSteps(mover),
    }).toEqual({ sessions: [], recording: null, draft: '', reports: [], steps: [] });
  });

  test("sends none of the first's work, under either name", async () => {
    const { ana, ben, group } = await anasPhoneWithBen();

    for (const user of [ana, ben]) {
      expect({
        changes: (await user.get('/changes')).body.items,
        messages: await readMessages(user, group),
        reports: (await user.get('/reports')).body.items,
        weightKg: (await user.get('/me')).body.weightKg,
      }).toEqual({ changes: [], messages: [], reports: [], weightKg: null });
    }
  });

  test('gets the steps that the phone counts from then on', async () => {
    const { mover, phone } = await anasPhoneWithBen();

    phone.kill();
    takeSteps(phone, 700);
    mover.relaunch();
    await countSteps(mover);

    expect(recentSteps(mover)).toEqual([700]);
  });

  test("leaves the first's work to be sent when they are back", async () => {
    const { ana, group, mover } = await anasPhoneWithBen();

    await handOver(mover, ana);

    expect(await readMessages(ana, group)).toMatchObject([{ authorId: ana.id }]);
    expect(mover.account.outbox.unsyncedCount()).toBe(0);
  });
});
