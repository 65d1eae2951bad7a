import { createRoute } from '@hono/zod-openapi';
import { notFound } from '../lib/refusal';
import { dateInZone } from '../lib/zone';
import { idParams } from '../schemas/common.schema';
import { downloadLinkSchema } from '../schemas/download.schema';
import { accountZip } from '../services/account-export.service';
import { issueDownloadLink } from '../services/download-link.service';
import { findRouteGpx, findSessionGpx } from '../services/gpx.service';
import { getRoute } from '../services/route.service';
import { getSession } from '../services/session.service';
import { attachmentHeaders, byDownloadLink } from './download';
import { createRouter, replies, signedIn } from './router';

const GPX_TYPE = 'application/gpx+xml';

export const exportRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/sessions/{id}/gpx-link',
      request: { params: idParams },
      responses: replies('A short-lived link to my session as GPX', downloadLinkSchema),
    }),
    async (c) => {
      const { backend, user } = c.var;
      const { id } = await getSession(backend.db, user.id, c.req.valid('param').id);
      return c.json(issueDownloadLink(backend, user.id, `/sessions/${id}/track.gpx`));
    },
  )
  .openapi(
    createRoute({
      ...byDownloadLink,
      method: 'get',
      path: '/sessions/{id}/track.gpx',
      request: { params: idParams },
      responses: { 200: { description: 'The session as GPX 1.1' } },
    }),
    async (c) => {
      const file = await findSessionGpx(c.var.backend.db, c.var.user.id, c.req.valid('param').id);
      if (!file) throw notFound('session');
      return c.body(file.gpx, 200, attachmentHeaders(file.title, 'gpx', GPX_TYPE));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/routes/{id}/gpx-link',
      request: { params: idParams },
      responses: replies('A short-lived link to my route as GPX', downloadLinkSchema),
    }),
    async (c) => {
      const { backend, user } = c.var;
      const { id } = await getRoute(backend.db, user.id, c.req.valid('param').id);
      return c.json(issueDownloadLink(backend, user.id, `/routes/${id}/track.gpx`));
    },
  )
  .openapi(
    createRoute({
      ...byDownloadLink,
      method: 'get',
      path: '/routes/{id}/track.gpx',
      request: { params: idParams },
      responses: { 200: { description: 'The route as GPX 1.1' } },
    }),
    async (c) => {
      const file = await findRouteGpx(c.var.backend.db, c.var.user.id, c.req.valid('param').id);
      if (!file) throw notFound('route');
      return c.body(file.gpx, 200, attachmentHeaders(file.title, 'gpx', GPX_TYPE));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/me/export-link',
      responses: replies('A short-lived link to all of my data', downloadLinkSchema),
    }),
    (c) => c.json(issueDownloadLink(c.var.backend, c.var.user.id, '/me/export.zip')),
  )
  .openapi(
    createRoute({
      ...byDownloadLink,
      method: 'get',
      path: '/me/export.zip',
      responses: { 200: { description: 'All of my data, as a zip of JSON and GPX files' } },
    }),
    (c) => {
      const { backend, user } = c.var;
      const title = `Wayfellow ${dateInZone(backend.clock.now(), user.timeZone)}`;
      const headers = attachmentHeaders(title, 'zip', 'application/zip');
      return c.body(accountZip(backend.db, user), 200, headers);
    },
  );
