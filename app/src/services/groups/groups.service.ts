import type { QueryKey } from '@tanstack/react-query';
import type { GroupFields, GroupRole } from '@wayfellow/core';
import type { Group } from '@wayfellow/server/schemas/group.schema';
import { parseResponse } from 'hono/client';
import type { AccountBase } from '../account-base';
import { ApiError } from '../api/api-error';
import { refetchAfresh } from '../api/refetch-afresh';
import type { LiveSocket } from '../socket/socket.service';
import { groupKeys, inviteKeys } from './query-keys';

/** Writes here aren't queued: each depends on what other people have done, so it needs an answer. */
export interface Groups {
  /** Null once the group is deleted, or is private and I am not in it. */
  find(id: string): Promise<Group | null>;
  create(fields: GroupFields): Promise<Group>;
  edit(id: string, fields: GroupFields): Promise<void>;
  join(id: string): Promise<void>;
  /** Joins the invite's group, if it has one. */
  acceptInvite(code: string): Promise<void>;
  leave(id: string): Promise<void>;
  delete(id: string): Promise<void>;
  setRole(id: string, userId: string, role: GroupRole): Promise<void>;
  removeMember(id: string, userId: string): Promise<void>;
}

export function createGroups(
  { id: myId, api, queryClient }: AccountBase,
  socket: LiveSocket,
): Groups {
  const groupApi = api.groups[':id'];

  function invalidate(queryKey: QueryKey): void {
    void refetchAfresh(queryClient, queryKey);
  }

  function refetch(id: string): void {
    invalidate(groupKeys.group(id));
    invalidate(groupKeys.lists);
  }

  function show(group: Group): void {
    queryClient.setQueryData(groupKeys.detail(group.id), group);
    refetch(group.id);
  }

  async function removeMember(id: string, userId: string): Promise<void> {
    await groupApi.members[':userId'].$delete({ param: { id, userId } });
    refetch(id);
  }

  socket.on('group.updated', ({ groupId }) => refetch(groupId));
  socket.on('leaderboard.updated', ({ groupId }) => invalidate(groupKeys.boards(groupId)));
  socket.onReady(() => invalidate(groupKeys.all));

  return {
    async find(id) {
      try {
        return await parseResponse(groupApi.$get({ param: { id } }));
      } catch (error) {
        if (error instanceof ApiError && error.status === 404) return null;
        throw error;
      }
    },

    async create(fields) {
      const group = await parseResponse(api.groups.$post({ json: fields }));
      show(group);
      return group;
    },

    async edit(id, fields) {
      show(await parseResponse(groupApi.$patch({ param: { id }, json: fields })));
    },

    async join(id) {
      show(await parseResponse(groupApi.join.$post({ param: { id } })));
    },

    async acceptInvite(code) {
      const invite = await parseResponse(api.invites[':code'].join.$post({ param: { code } }));
      if (invite.group) show(invite.group);
      queryClient.setQueryData(inviteKeys.preview(code), invite);
    },

    leave: (id) => removeMember(id, myId),

    async delete(id) {
      await groupApi.$delete({ param: { id } });
      refetch(id);
    },

    async setRole(id, userId, role) {
      await groupApi.members[':userId'].$patch({ param: { id, userId }, json: { role } });
      refetch(id);
    },

    removeMember,
  };
}
