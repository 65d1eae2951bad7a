import type { SmsSender } from '@wayfellow/server/senders/sms.sender';
import { readCode, type SentCode } from './sent-code';

export function fakeSmsSender(onCode: (sent: SentCode) => void): SmsSender {
  return { send: async ({ to, text }) => onCode(readCode(to, text)) };
}
