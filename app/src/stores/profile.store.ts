import { OUTBOX } from '@/database/outbox.table';
import { useAccount } from './account.store';
import { useLocalQuery } from './local-query.store';

const TOPICS = [OUTBOX];

export function useProfileRefusal(): string | null {
  return useLocalQuery(TOPICS, useAccount().profile.refusal);
}
