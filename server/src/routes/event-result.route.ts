import { createRoute } from '@hono/zod-openapi';
import { idParams } from '../schemas/common.schema';
import { downloadLinkSchema } from '../schemas/download.schema';
import { eventBoardQuery, eventBoardSchema } from '../schemas/event.schema';
import { issueDownloadLink } from '../services/download-link.service';
import { readEventBoard } from '../services/event-board.service';
import { resultsCsv } from '../services/event-csv.service';
import { getManagedEvent } from '../services/event.service';
import { attachmentHeaders, byDownloadLink } from './download';
import { createRouter, replies, signedIn } from './router';

export const eventResultRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/events/{id}/leaderboard',
      request: { params: idParams, query: eventBoardQuery },
      responses: replies('A page of finishers, fastest first', eventBoardSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      const { cursor } = c.req.valid('query');
      return c.json(await readEventBoard(c.var.backend, c.var.user, id, cursor));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/events/{id}/results-link',
      request: { params: idParams },
      responses: replies(
        'A short-lived link to the results, for the organiser',
        downloadLinkSchema,
      ),
    }),
    async (c) => {
      const { backend, user } = c.var;
      const { id } = await getManagedEvent(backend, user, c.req.valid('param').id);
      return c.json(issueDownloadLink(backend, user.id, `/events/${id}/results.csv`));
    },
  )
  .openapi(
    createRoute({
      ...byDownloadLink,
      method: 'get',
      path: '/events/{id}/results.csv',
      request: { params: idParams },
      responses: { 200: { description: 'The results as CSV' } },
    }),
    async (c) => {
      const { backend, user } = c.var;
      const { id, name } = await getManagedEvent(backend, user, c.req.valid('param').id);
      const headers = attachmentHeaders(`${name} results`, 'csv', 'text/csv; charset=utf-8');
      return c.body(await resultsCsv(backend.db, id), 200, headers);
    },
  );
