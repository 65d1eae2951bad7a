import { createTransport } from 'nodemailer';

export interface MailSender {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export function smtpSender(smtpUrl: string, from: string): MailSender {
  const transport = createTransport(smtpUrl);
  return {
    async send({ to, subject, text }) {
      // As an object, the address is never read as a list of several.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
