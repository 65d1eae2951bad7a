import { i18n } from '@/locales/i18n';

/** An account has no name until its owner has finished signing up. */
export function nameOf({ displayName }: { displayName: string | null }): string {
  return displayName ?? i18n.t('moderation:unnamed');
}
