// A mover's day on a phone that gets killed, loses its signal and loses replies.
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';

const SECONDS_PER_M = 0.3;

/** Each acts on the phone, and notes in `day` what the mover will expect to find. */
const STEPS = {
  async run(day, size) {
    if (day.recordedM === 0) {
      day.mover.phone.set({ isLocked: false });
      await day.mover.start();
    }
    const distanceM = 200 + 50 * size;
    day.mover.phone.travel({ distanceM, seconds: distanceM * SECONDS_PER_M });
    day.recordedM += distanceM;
  },
  async save(day, size) {
    await STEPS.run(day, size);
    day.mover.recorder.finish();
    day.sessions.push({ id: day.mover.recorder.save(null), title: null, distanceM: day.recordedM });
    day.recordedM = 0;
  },
  rename({ mover, sessions }, size) {
    const session = sessions[size % sessions.length];
    if (!session) return;
    session.title = `Title ${size}`;
    mover.sessions.rename(session.id, session.title);
  },
  remove({ mover, sessions }, size) {
    const [session] = sessions.splice(size % sessions.length, 1);
    if (session) mover.sessions.remove(session.id);
  },
  chat({ mover, groupId, messages }) {
    const text = `Message ${messages.length}`;
    messages.push(text);
    mover.account.chat.send(groupId, { text });
  },
  kill: ({ mover }) => mover.relaunch(),
  lockOrUnlock: ({ mover: { phone } }) => phone.set({ isLocked: !phone.state.isLocked }),
  flap: ({ mover: { phone } }) => phone.set({ isOnline: !phone.state.isOnline }),
  loseReplies: ({ link }, size) => link.loseReplies(size),
  sync: ({ mover }) => mover.sync(),
};

/** `waitMs` lets requests get part of the way before the next step. */
export const schedules = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS)),
    size: fc.integer({ min: 1, max: 5 }),
    waitMs: fc.nat(10),
  }),
  { minLength: 20, maxLength: 40 },
);

/** Resolves to the sessions that the mover kept and the messages that they sent. */
export async function liveThrough(schedule, { mover, link, groupId }) {
  const day = { mover, link, groupId, recordedM: 0, sessions: [], messages: [] };
  for (const { name, size, waitMs } of schedule) {
    await STEPS[name](day, size);
    await sleep(waitMs);
  }
  await STEPS.save(day, 1);
  return day;
}
