import { randomUUID } from 'node:crypto';
import { openLog } from '@wayfellow/server/config/log.config';
import { readSettings } from '@wayfellow/server/config/settings.config';
import { smtpSender } from '@wayfellow/server/senders/mail.sender';
import { launchServer } from '@wayfellow/server/server';
import { issueToken } from '@wayfellow/server/services/token.service';
import { findOrCreateUser } from '@wayfellow/server/services/user.service';
import { createScratchDatabase } from '../../dev/database';
import { fakePushSender } from '../../dev/fake-push';
import { fakeSmsSender } from '../../dev/fake-sms';
import { openMailbox } from '../../dev/mailbox';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import { apiClient } from './api';

/**
 * The real server on a scratch database, with a real SMTP mailbox. `env` adds settings (another
 * server's DATABASE_URL makes this a second instance), and any other option replaces a part.
 */
export async function startTestServer({ env = {}, middleware = [], ...parts } = {}) {
  const codes = [];
  const logLines = [];
  const push = fakePushSender();
  const database = await createScratchDatabase();
  const mailbox = await openMailbox((sent) => codes.push(sent));
  const settings = readSettings({
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'hello@wayfellow.test',
    AUTH_SECRET: 'a secret that only the tests ever use',
    PUBLIC_URL: 'https://wayfellow.test',
    HOST: '127.0.0.1',
    PORT: '0',
    ...env,
  });
  const { port, backend, close } = await launchServer(
    {
      settings,
      clock: new SimulatedClock(),
      log: openLog('info', { write: (line) => logLines.push(line) }),
      mail: smtpSender(settings.SMTP_URL, settings.MAIL_FROM),
      sms: fakeSmsSender((sent) => codes.push(sent)),
      push,
      ...parts,
    },
    middleware,
  );
  const url = `http://127.0.0.1:${port}`;

  /** A signed-in user with an API client. It skips the mail, which the sign-in tests cover. */
  async function signUp(displayName = 'Mover', profile = {}) {
    const { id, contact } = await findOrCreateUser(
      backend,
      'email',
      `${randomUUID()}@wayfellow.test`,
    );
    const token = await issueToken(backend, id);
    const api = apiClient(url, token);
    await api.patch('/me', { displayName, ...profile });
    return { id, contact, displayName, token, ...api };
  }

  async function stop() {
    await close();
    await Promise.all([mailbox.close(), database.drop()]);
  }

  return {
    url,
    backend,
    db: backend.db,
    clock: backend.clock,
    logLines,
    pushes: push.sent,
    guest: apiClient(url),
    lastCodeFor: (contact) => codes.findLast(({ to }) => to === contact)?.code,
    signUp,
    stop,
  };
}
