import type { Message } from '@/database/messages.table';
import { i18n } from '@/locales/i18n';

export function authorNameOf({ authorId, authorName }: Message): string {
  if (authorId === null) return i18n.t('chat:deletedUser');
  return authorName ?? i18n.t('moderation:unnamed');
}
