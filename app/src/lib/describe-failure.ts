import { i18n } from '@/locales/i18n';
import { ApiError } from '@/services/api/api-error';

/** One sentence for the user about anything that was thrown. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('failure.unexpected');
  if (error.kind === 'refused' || error.kind === 'rateLimited') return error.message;
  return i18n.t(`failure.${error.kind}`);
}
