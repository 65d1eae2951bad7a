import type { Page } from '@wayfellow/server/lib/page';
import type { Invite, InvitePreview } from '@wayfellow/server/schemas/invite.schema';
import { millisecondsInWeek } from 'date-fns/constants';
import { parseResponse } from 'hono/client';
import type { AccountBase } from '../account-base';
import { refetchAfresh } from '../api/refetch-afresh';
import { inviteKeys } from './query-keys';

/** A link that is shared today should still work for someone who opens it next weekend. */
const MIN_MS_LEFT_TO_SHARE = millisecondsInWeek;

/** Without a `groupId`, each of these is about my invites to the app. */
export interface Invites {
  /** Those that still work, newest first. */
  page(groupId?: string, cursor?: string): Promise<Page<Invite>>;
  preview(code: string): Promise<InvitePreview>;
  create(groupId?: string): Promise<void>;
  /** Makes a new invite, unless the newest has long enough left. */
  prepareToShare(groupId?: string): Promise<void>;
  revoke(invite: Invite): Promise<void>;
}

export function createInvites({ api, device, queryClient }: AccountBase): Invites {
  const page: Invites['page'] = (groupId, cursor) =>
    parseResponse(api.invites.$get({ query: { groupId, cursor } }));

  async function create(groupId?: string): Promise<void> {
    await api.invites.$post({ json: { groupId } });
    await refetchAfresh(queryClient, inviteKeys.live(groupId));
  }

  return {
    page,
    preview: (code) => parseResponse(api.invites[':code'].$get({ param: { code } })),
    create,

    async prepareToShare(groupId) {
      const [newest] = (await page(groupId)).items;
      const msLeft = newest ? Date.parse(newest.expiresAt) - device.clock.now() : 0;
      if (msLeft < MIN_MS_LEFT_TO_SHARE) await create(groupId);
    },

    async revoke({ code, groupId }) {
      await api.invites[':code'].$delete({ param: { code } });
      await refetchAfresh(queryClient, inviteKeys.live(groupId));
    },
  };
}
