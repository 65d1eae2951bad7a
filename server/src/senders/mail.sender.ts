import { createTransport } from 'nodemailer';
import { z } from 'zod';

export interface MailSender {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

/** The address is malformed or doesn't exist, so trying again won't help. */
export class BadRecipientError extends Error {}

const badRecipientFailure = z.union([
  // Nodemailer turns some addresses down before it connects.
  z.object({ command: z.literal('API'), rejected: z.array(z.string()) }),
  // Other replies at this step, such as "5.7.1 Relay access denied", are faults in our own set-up.
  z.object({
    command: z.literal('RCPT TO'),
    response: z.string().regex(/^501|^5\d\d.5\.1\.[1-3]\b/),
  }),
]);

export function smtpSender(smtpUrl: string, from: string): MailSender {
  const transport = createTransport(smtpUrl);
  return {
    async send({ to, subject, text }) {
      try {
        // As an object, the address is never read as a list of several.
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        throw badRecipientFailure.safeParse(error).success ? new BadRecipientError() : error;
      }
    },
  };
}
