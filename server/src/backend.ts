import type { Logger } from 'pino';
import type { Settings } from './config/settings.config';
import type { Database } from './lib/database';
import type { SharedReads } from './lib/shared-reads';
import type { Turns } from './lib/turns';
import type { Realtime } from './realtime/realtime';
import type { Participant } from './schemas/challenge.schema';
import type { MailSender } from './senders/mail.sender';
import type { PushSender } from './senders/push.sender';
import type { SmsSender } from './senders/sms.sender';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** What an entry point hands in. */
export interface ServerParts {
  settings: Settings;
  clock: Clock;
  log: Logger;
  mail: MailSender;
  /** Without one, people sign in by email only. */
  sms: SmsSender | null;
  /** Without one, people hear of news when they next open the app. */
  push: PushSender | null;
}

/** What services work with. */
export interface Backend extends ServerParts {
  db: Database;
  realtime: Realtime;
  chatTurns: Turns;
  challengeBoards: SharedReads<Participant[]>;
}
