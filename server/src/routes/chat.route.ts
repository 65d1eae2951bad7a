import { createRoute, z } from '@hono/zod-openapi';
import { chatSchema, readMarkSchema } from '../schemas/chat.schema';
import { idParams, pageOf } from '../schemas/common.schema';
import { messageDraftSchema, messageQuerySchema, messageSchema } from '../schemas/message.schema';
import { listChats, markRead, requireChatAccess } from '../services/chat.service';
import { sendMessage } from '../services/message-write.service';
import { hiddenSeqs, listMessages } from '../services/message.service';
import { createRouter, jsonBody, replies, signedIn } from './router';

export const chatRoutes = createRouter()
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/chats',
      responses: replies('How far I have read in all my groups, on one page', pageOf(chatSchema)),
    }),
    async (c) => c.json({ items: await listChats(c.var.backend.db, c.var.user), next: null }),
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/groups/{id}/messages',
      request: { params: idParams, query: messageQuerySchema },
      responses: replies(
        'Messages, newest first, or oldest first with `after`',
        pageOf(messageSchema),
      ),
    }),
    async (c) => {
      const { backend, user } = c.var;
      const { id } = c.req.valid('param');
      const { cursor, ...range } = c.req.valid('query');
      await requireChatAccess(backend.db, user, id);
      return c.json(await listMessages(backend.db, user.id, id, { ...range, ...cursor }));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'post',
      path: '/groups/{id}/messages',
      request: { params: idParams, body: jsonBody(messageDraftSchema) },
      responses: replies('The message. A replay changes nothing.', messageSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await sendMessage(c.var.backend, c.var.user.id, id, c.req.valid('json')));
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'get',
      path: '/groups/{id}/messages/hidden',
      request: { params: idParams },
      responses: replies(
        'Every message that staff have hidden',
        z.object({ seqs: z.array(z.int()) }),
      ),
    }),
    async (c) => {
      const { db } = c.var.backend;
      const { id } = c.req.valid('param');
      await requireChatAccess(db, c.var.user, id);
      return c.json({ seqs: await hiddenSeqs(db, id) });
    },
  )
  .openapi(
    createRoute({
      ...signedIn,
      method: 'put',
      path: '/groups/{id}/read-mark',
      request: { params: idParams, body: jsonBody(readMarkSchema) },
      responses: replies('How far I have read now', chatSchema),
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await markRead(c.var.backend, c.var.user.id, id, c.req.valid('json').readSeq));
    },
  );
