// The real server, with a local mailbox, fake texts, a clock that the preview can move, and demo data.
import { serve } from '@hono/node-server';
import { openLog } from '@wayfellow/server/config/log.config';
import { readSettings } from '@wayfellow/server/config/settings.config';
import { smtpSender } from '@wayfellow/server/senders/mail.sender';
import { launchServer } from '@wayfellow/server/server';
import { cors } from 'hono/cors';
import pretty from 'pino-pretty';
import { ensureDatabase } from '../database';
import { fakePushSender } from '../fake-push';
import { fakeSmsSender } from '../fake-sms';
import { openMailbox } from '../mailbox';
import { seedDemoData } from '../seed';
import type { SentCode } from '../sent-code';
import { devSettings, LOOPBACK } from '../settings';
import { SimulatedClock } from '../stand-ins/clock';
import { createDesk } from './desk';
import { keepClock } from './kept-clock';

async function serveForDevelopment(): Promise<void> {
  const log = openLog('warn', pretty({ singleLine: true, ignore: 'pid,hostname' }));
  const clock = new SimulatedClock();
  const codes: SentCode[] = [];

  function onCode(sent: SentCode): void {
    codes.unshift(sent);
    log.info(`The code for ${sent.to} is ${sent.code}`);
  }

  const mailbox = await openMailbox(onCode);
  const settings = readSettings({
    DATABASE_URL: await ensureDatabase(devSettings.DEV_DATABASE),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Wayfellow <hello@wayfellow.test>',
    AUTH_SECRET: 'a secret that only development ever uses',
    PUBLIC_URL: devSettings.publicUrl,
    HOST: devSettings.servesPhone ? '0.0.0.0' : LOOPBACK,
    PORT: String(devSettings.PORT),
  });
  const { backend } = await launchServer(
    {
      settings,
      clock,
      log,
      mail: smtpSender(settings.SMTP_URL, settings.MAIL_FROM),
      sms: fakeSmsSender(onCode),
      push: fakePushSender(),
    },
    [cors({ origin: devSettings.previewOrigins, exposeHeaders: ['*'] })],
  );

  const saveClock = await keepClock(backend.db, clock);
  await seedDemoData(backend, clock);
  // Only now, so that the seed's hundreds of requests stay out of the terminal.
  log.level = 'info';

  const desk = createDesk({ codes, clock, saveClock });
  serve({ fetch: desk.fetch, hostname: LOOPBACK, port: devSettings.DESK_PORT }, () => {
    log.info('The API is ready');
  });
}

void serveForDevelopment();
