import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/Confirm';
import { useToasts } from '@/components/useToasts';
import { BLOCKS } from '@/services/blocks.service';
import type { Block } from '@/services/blocks.service';
import { useAccount } from './account.store';
import { useLocalQuery } from './local-query.store';

const TOPICS = [BLOCKS];

export interface Person {
  id: string;
  name: string;
}

/** Each action says how it went. */
interface Blocking {
  isBlocked(userId: string): boolean;
  /** Asks first. */
  block(person: Person): Promise<void>;
  unblock(person: Person): Promise<void>;
}

export function useBlocks(): Block[] {
  return useLocalQuery(TOPICS, useAccount().blocks.list);
}

export function useBlocking(): Blocking {
  const { t } = useTranslation('moderation');
  const { blocks } = useAccount();
  const blocked = useBlocks();
  const confirm = useConfirm();
  const toast = useToasts();

  return {
    isBlocked: (id) => blocked.some(({ userId }) => userId === id),
    async block({ id, name }) {
      const isConfirmed = await confirm({
        title: t('block.question', { name }),
        message: t('block.consequence'),
        confirmLabel: t('block.confirm'),
      });
      if (!isConfirmed) return;
      await blocks.block(id).then(() => toast.success(t('block.done', { name })), toast.failure);
    },
    unblock: ({ id, name }) =>
      blocks.unblock(id).then(() => toast.success(t('block.undone', { name })), toast.failure),
  };
}
