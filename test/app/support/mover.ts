import { onTestFinished } from 'vitest';
import { createWayfellow } from '@/services/wayfellow';
import { SimulatedClock } from '../../../dev/stand-ins/clock';
import { createTestPhone } from '../../support/phone';
import { createMemoryServer } from './memory-server';

const NOTICE = { title: 'Recording', body: 'Tap to return' };

/** The app's services on a simulated phone, without screens. Its clock moves only when told. */
export async function launchServices(apiUrl, { state = {}, ...options } = {}) {
  const phone = await createTestPhone(apiUrl, {
    clock: new SimulatedClock({ speed: 0 }),
    state: { course: 'straight', timeZone: 'UTC', ...state },
    ...options,
  });
  onTestFinished(() => phone.kill());

  const mover = {
    phone,
    wayfellow: phone.launch(createWayfellow),
    get account() {
      return mover.wayfellow.auth.store.getState().account;
    },
    get recorder() {
      return mover.account.recorder;
    },
    get recording() {
      return mover.recorder.store.getState().recording;
    },
    get sessions() {
      return mover.account.sessions;
    },
    relaunch() {
      mover.wayfellow = phone.launch(createWayfellow);
    },
    sync: () => mover.account.sync.syncNow(),
    start: (choices = {}) => mover.recorder.start({ type: 'run', notice: NOTICE, ...choices }),
    /** Records and saves a session, and resolves to its id. */
    async saveSession({ distanceM = 300, seconds = distanceM * 0.3, ...choices } = {}) {
      await mover.start(choices);
      phone.travel({ distanceM, seconds });
      mover.recorder.finish();
      return mover.recorder.save(null);
    },
  };
  return mover;
}

/** Signs in to the real server with the code that it mails. */
export async function signIn({ wayfellow }, server, contact) {
  await wayfellow.auth.requestCode(contact);
  await wayfellow.auth.verifyCode(contact, server.lastCodeFor(contact));
}

/** A phone that is signed in to the real server as `user`, and in step with it. */
export async function phoneOf(server, user, options = {}) {
  const mover = await launchServices(server.url, options);
  await signIn(mover, server, user.contact);
  await mover.sync();
  return mover;
}

export async function newMover(server) {
  const user = await server.signUp();
  return { user, mover: await phoneOf(server, user) };
}

/** A phone that is signed in to an in-memory server of its own. */
export async function moverInMemory() {
  const server = createMemoryServer();
  const { url, fetch, WebSocket } = server;
  const mover = await launchServices(url, { fetch, WebSocket });
  await mover.wayfellow.auth.verifyCode('mover@wayfellow.test', '123456');
  await mover.sync();
  server.writes.length = 0;
  return { mover, phone: mover.phone, server };
}
