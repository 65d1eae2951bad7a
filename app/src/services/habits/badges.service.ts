import { BADGES } from '@wayfellow/core';
import type { BadgeCode } from '@wayfellow/core';
import { parseResponse } from 'hono/client';
import type { InferResponseType } from 'hono/client';
import { documentNamed } from '@/database/documents.table';
import type { AccountBase } from '../account-base';
import type { ApiClient } from '../api/api-client';
import { batched } from './batched';

export const BADGES_QUERY_KEY = ['badges'];
export const CELEBRATED_BADGES = 'celebrated-badges';

const KINDS_THAT_EARN = ['session', 'stepDay'];
/** Lets the uploads from a spell offline share a refetch. */
const REFETCH_WAIT_MS = 500;

export type UserBadge = InferResponseType<ApiClient['badges']['$get'], 200>['items'][number];
export type AwardedBadge = UserBadge & { earnedAt: string };

/** The server awards badges. The phone remembers which it has no more to say about. */
export interface Badges {
  fetch(): Promise<UserBadge[]>;
  uncelebrated(badges: UserBadge[]): UserBadge[];
  markCelebrated(badges: UserBadge[]): void;
}

export function isEarned(badge: UserBadge): badge is AwardedBadge {
  return badge.earnedAt !== null;
}

export function createBadges({
  api,
  database,
  lifetime,
  outbox,
  queryClient,
}: AccountBase): Badges {
  const celebrated = documentNamed<BadgeCode[]>(database, CELEBRATED_BADGES);
  const refetchSoon = batched(lifetime, REFETCH_WAIT_MS, () =>
    queryClient.invalidateQueries({ queryKey: BADGES_QUERY_KEY }),
  );

  function markCelebrated(badges: UserBadge[]): void {
    celebrated.write([...(celebrated.read() ?? []), ...badges.map(({ code }) => code)]);
  }

  outbox.onSent(({ kind }) => {
    if (KINDS_THAT_EARN.includes(kind)) refetchSoon();
  });

  return {
    async fetch() {
      const { items } = await parseResponse(api.badges.$get());
      // Whatever was earned before this phone first asked is old news.
      if (celebrated.read() === null) markCelebrated(items.filter(isEarned));
      // A newer server may have badges that this version has no artwork for.
      return items.filter((item) => BADGES.some(({ code }) => code === item.code));
    },
    uncelebrated(badges) {
      const codes = celebrated.read() ?? [];
      return badges.filter(isEarned).filter(({ code }) => !codes.includes(code));
    },
    markCelebrated,
  };
}
