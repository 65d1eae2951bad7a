import type { QueryKey } from '@tanstack/react-query';

/** Everything about one event lies under its `event` key, so one hint refetches it all. */
export const eventKeys = {
  all: ['events'],
  lists: ['events', 'list'],
  event: (id: string): QueryKey => ['events', 'one', id],
  detail: (id: string): QueryKey => ['events', 'one', id, 'detail'],
  board: (id: string): QueryKey => ['events', 'one', id, 'board'],
  entrants: (id: string): QueryKey => ['events', 'one', id, 'entrants'],
};
