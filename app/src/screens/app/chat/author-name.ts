import type { Message } from '@/database/messages.table';
import { nameOf } from '@/lib/name-of';
import { i18n } from '@/locales/i18n';

export function authorNameOf({ authorId, authorName }: Message): string {
  if (authorId === null) return i18n.t('chat:deletedUser');
  return nameOf({ displayName: authorName });
}
