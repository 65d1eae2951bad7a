import type { QueryKey } from '@tanstack/react-query';

/** Nested, so that invalidating a key also covers the longer ones that start with it. */
export const groupKeys = {
  all: ['groups'],
  lists: ['groups', 'lists'],
  mine: ['groups', 'lists', 'mine'],
  nearby: ['groups', 'lists', 'nearby'],
  group: (id: string): QueryKey => ['groups', id],
  detail: (id: string): QueryKey => ['groups', id, 'detail'],
  members: (id: string): QueryKey => ['groups', id, 'members'],
  boards: (id: string): QueryKey => ['groups', id, 'boards'],
};

export const inviteKeys = {
  /** Without a group, my invites to the app. */
  live: (groupId?: string | null): QueryKey => ['invites', 'live', groupId ?? 'app'],
  preview: (code: string): QueryKey => ['invites', 'preview', code],
};
