import { createRoute } from '@hono/zod-openapi';
import { deletedSchema, idParams } from '../schemas/common.schema';
import {
  routeEditSchema,
  routeSchema,
  routeUploadSchema,
  routeViewSchema,
} from '../schemas/route.schema';
import { deleteRoute, renameRoute, uploadRoute } from '../services/route.service';
import { previewRoute, viewRoute } from '../services/shared-route.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

export const routeRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/routes/{id}',
      request: { params: idParams },
      responses: replies('My route, or one that was shared in a group of mine', routeViewSchema),
    }),
    async (c) => c.json(await viewRoute(c.var.backend.db, c.var.user, c.req.valid('param').id)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/routes/{id}/preview',
      request: { params: idParams },
      responses: replies('My route as a group would get it, ends hidden', routeViewSchema),
    }),
    async (c) => c.json(await previewRoute(c.var.backend, c.var.user.id, c.req.valid('param').id)),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'put',
      path: '/routes/{id}',
      request: { params: idParams, body: jsonBody(routeUploadSchema) },
      responses: replies('The saved route. A replay changes nothing.', routeSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await uploadRoute(c.var.backend, c.var.user.id, id, c.req.valid('json')));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'patch',
      path: '/routes/{id}',
      request: { params: idParams, body: jsonBody(routeEditSchema) },
      responses: replies('The renamed route', routeSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await renameRoute(c.var.backend, c.var.user.id, id, c.req.valid('json').name));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'delete',
      path: '/routes/{id}',
      request: { params: idParams },
      responses: replies('The route is gone for good', deletedSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      await deleteRoute(c.var.backend, c.var.user.id, id);
      return c.json({ id });
    },
  );
