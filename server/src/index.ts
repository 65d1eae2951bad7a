import { openLog } from './config/log.config';
import { readSettings, SettingsError } from './config/settings.config';
import { smtpSender } from './senders/mail.sender';
import { gatewaySender } from './senders/sms.sender';
import { launchServer } from './server';

try {
  const settings = readSettings(process.env);
  const server = await launchServer({
    settings,
    clock: Date,
    log: openLog(settings.LOG_LEVEL),
    mail: smtpSender(settings.SMTP_URL, settings.MAIL_FROM),
    sms: settings.SMS_GATEWAY_URL ? gatewaySender(settings.SMS_GATEWAY_URL) : null,
    push: null,
  });
  process.once('SIGINT', server.close);
  process.once('SIGTERM', server.close);
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
