import { i18n } from '@/locales/i18n';
import { ApiError } from '@/services/api/api-error';
import { logFault } from './log-fault';

/** One sentence for the user about anything thrown. What it can't explain goes to the log. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof ApiError)) {
    logFault(error);
    return i18n.t('failure.unexpected');
  }
  if (error.kind === 'refused' || error.kind === 'rateLimited') return error.message;
  return i18n.t(`failure.${error.kind}`);
}
