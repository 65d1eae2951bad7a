import { QueryObserver } from '@tanstack/react-query';
import { describe, expect, onTestFinished, test } from 'vitest';
import { eventKeys } from '@/services/events/query-keys';
import { canStillCount, judgeRecording, metresToGo } from '@/services/events/race';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import { liveEvent } from '../support/events';
import { suiteServer } from '../support/suite-server';
import { phoneOf } from './support/mover';

const server = await suiteServer({ clock: new SimulatedClock({ speed: 0 }) });
const { clock } = server;

/** Ana has just set out on a live 2 km run, which her phone learnt of by itself. */
async function racing() {
  const { event, ana } = await liveEvent(server);
  const mover = await phoneOf(server, ana, { clock });
  const entered = () => mover.account.events.entered.find(event.id);
  await expect.poll(entered).toBeDefined();
  await mover.start({ eventId: event.id });
  return { event, ana, mover, entered };
}

describe('racing', () => {
  test.each([
    ['just short', { distanceM: 1998, seconds: 600 }],
    ['exactly the distance', { distanceM: 2000, seconds: 600 }],
    ['well past the line', { distanceM: 3000, seconds: 1000 }],
    ['a drive', { distanceM: 2200, seconds: 200 }],
  ])("the phone's verdict on %s is the server's", async (_name, stretch) => {
    const { event, ana, mover, entered } = await racing();
    mover.phone.travel(stretch);
    mover.recorder.finish();
    const verdict = judgeRecording(
      entered(),
      mover.recording,
      mover.recorder.measure(),
      clock.now(),
    );

    mover.recorder.save(null);
    await mover.sync();

    expect((await event.seenBy(ana)).attempts).toMatchObject([verdict]);
  });

  test('whoever stops as soon as nothing is left to go has a result', async () => {
    const { event, ana, mover, entered } = await racing();
    mover.phone.travel({ distanceM: 1980, seconds: 600 });
    while (metresToGo(entered(), mover.recording.distanceM) > 0) {
      mover.phone.travel({ distanceM: 1.3, seconds: 1 });
    }
    mover.phone.travel({ distanceM: 0, seconds: 30 });

    mover.recorder.finish();
    mover.recorder.save(null);
    await mover.sync();

    expect((await event.seenBy(ana)).registration.rank).toBe(1);
  });

  test('a locked phone announces the line once', async () => {
    const { phone } = (await racing()).mover;
    phone.set({ isLocked: true });

    phone.travel({ distanceM: 2200, seconds: 660 });

    expect(phone.state.spoken.filter((cue) => cue.includes('Harbour Dash'))).toHaveLength(1);
  });

  test('the first batch after a relaunch can announce the line', async () => {
    const { mover } = await racing();
    mover.phone.set({ isLocked: true });
    mover.phone.travel({ distanceM: 1995, seconds: 600 });

    mover.relaunch();
    mover.phone.travel({ distanceM: 13, seconds: 4 });

    expect(mover.phone.state.spoken).toContainEqual(expect.stringContaining('Harbour Dash'));
  });

  test('once the window has ended, there is no point in going on', async () => {
    const { event, mover, entered } = await racing();
    expect(canStillCount(entered(), mover.recording, event.liveEnd)).toBe(true);
    expect(canStillCount(entered(), mover.recording, event.liveEnd + 1)).toBe(false);
  });

  test('the phone forgets an event that I withdraw from', async () => {
    const { event, mover, entered } = await racing();
    await mover.account.events.withdraw(event.id);
    await expect.poll(entered).toBeUndefined();
  });
});

describe('watching a board', () => {
  async function watching() {
    const { event, ana, ben } = await liveEvent(server);
    const { phone, account } = await phoneOf(server, ana, { clock });
    const connected = () => expect.poll(() => account.socket.state.getState()).toBe('ready');
    await connected();
    const board = new QueryObserver(account.queryClient, {
      queryKey: eventKeys.board(event.id),
      queryFn: () => event.board(ana),
    });
    onTestFinished(board.subscribe(() => {}));
    account.events.watch(event.id);

    async function expectFinishToShow() {
      await connected();
      await expect.poll(() => account.queryClient.isFetching()).toBe(0);
      await event.run(ben);
      await expect.poll(() => board.getCurrentResult().data.finisherCount).toBe(1);
    }
    return { event, phone, account, expectFinishToShow };
  }

  test('it stays live when another screen of the event closes', async () => {
    const { event, account, expectFinishToShow } = await watching();
    const stopWatching = account.events.watch(event.id);
    stopWatching();
    await expectFinishToShow();
  });

  test('it is live again after a lost connection', async () => {
    const { phone, expectFinishToShow } = await watching();
    phone.set({ isOnline: false });
    phone.set({ isOnline: true });
    await expectFinishToShow();
  });
});

test('the link that the phone opens gives the results with no token', async () => {
  const { event, ana } = await liveEvent(server);
  await event.run(ana);
  const { phone, account } = await phoneOf(server, event.organiser, { clock });

  await account.events.downloadResults(event.id);

  const { pathname, search } = new URL(phone.state.openedUrls[0]);
  expect(await (await fetch(server.url + pathname + search)).text()).toContain('1,Ana,0:10:00');
});
