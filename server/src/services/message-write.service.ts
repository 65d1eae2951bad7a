import { randomUUID } from 'node:crypto';
import type { Backend } from '../backend';
import type { Sql, Transaction } from '../lib/database';
import { notFound } from '../lib/refusal';
import type { Message, MessageDraft } from '../schemas/message.schema';
import { blockersInGroup } from './block.service';
import { requireChatAccess } from './chat.service';
import { findSentMessage, withoutContent } from './message.service';
import { absentMemberIds } from './presence.service';
import { sendPush } from './push.service';
import { type RateLimit, spendTry } from './rate-limit.service';
import { prepareToShare } from './shared-route.service';
import { lockUser } from './user.service';

const MESSAGES_FROM_USER: RateLimit = {
  name: 'messages-from-user',
  tries: 120,
  perSeconds: 60,
  refusal: 'You are sending messages too quickly.',
};

interface Audience {
  groupName: string;
  blockerIds: string[];
  pushIds: string[];
}

/** Sends the message once. A replay answers with the message as it is now, and tells nobody. */
export async function sendMessage(
  backend: Backend,
  authorId: string,
  groupId: string,
  draft: MessageDraft,
): Promise<Message> {
  await spendTry(backend, MESSAGES_FROM_USER, authorId);
  // Waiting here, and not on the chat's row, keeps a busy group from holding every connection.
  // It also keeps frames in order, since the replies to two commits can overtake each other.
  return backend.chatTurns.take(groupId, () => commitMessage(backend, authorId, groupId, draft));
}

function commitMessage(
  backend: Backend,
  authorId: string,
  groupId: string,
  draft: MessageDraft,
): Promise<Message> {
  return backend.db.transaction(async (tx) => {
    const author = await lockUser(tx, authorId);
    const existing = await findSentMessage(tx, authorId, groupId, draft.clientId);
    if (existing) return existing;

    await requireChatAccess(tx, author, groupId);
    if (draft.routeId) await prepareToShare(tx, authorId, draft.routeId, draft.wholeRoute);
    const audience = await findAudience(tx, backend, authorId, groupId);

    const message = await insertMessage(
      tx,
      authorId,
      groupId,
      draft,
      new Date(backend.clock.now()),
    );
    tx.afterCommit(() => announce(backend, message, audience));
    return message;
  });
}

/** Senders on other instances wait from here until the commit, so it comes last. */
async function insertMessage(
  tx: Transaction,
  authorId: string,
  groupId: string,
  { clientId, text, routeId = null, wholeRoute }: MessageDraft,
  sentAt: Date,
): Promise<Message> {
  await tx.run(
    `INSERT INTO chats (group_id, last_seq) VALUES (?, 1)
     ON DUPLICATE KEY UPDATE last_seq = last_seq + 1`,
    [groupId],
  );
  await tx.run(
    `INSERT INTO messages (group_id, seq, id, author_id, client_id, text, route_id, whole_route, sent_at)
     SELECT group_id, last_seq, ? FROM chats WHERE group_id = ?`,
    [
      [randomUUID(), authorId, clientId, text, routeId, routeId ? wholeRoute : null, sentAt],
      groupId,
    ],
  );
  const message = await findSentMessage(tx, authorId, groupId, clientId);
  if (!message) throw notFound('group');
  return message;
}

async function findAudience(
  sql: Sql,
  { push }: Backend,
  authorId: string,
  groupId: string,
): Promise<Audience> {
  const group = await sql.first<{ name: string }>('SELECT name FROM mover_groups WHERE id = ?', [
    groupId,
  ]);
  if (!group) throw notFound('group');
  const blockerIds = await blockersInGroup(sql, authorId, groupId);
  const absentIds = push ? await absentMemberIds(sql, groupId) : [];
  const unwilling = new Set([authorId, ...blockerIds]);
  return {
    groupName: group.name,
    blockerIds,
    pushIds: absentIds.filter((id) => !unwilling.has(id)),
  };
}

function announce(backend: Backend, message: Message, audience: Audience): void {
  const { groupId, authorName, text, route } = message;
  const blocked = withoutContent({ ...message, blocked: true });
  backend.realtime.publish(
    `group:${groupId}`,
    { type: 'message.new', data: message },
    { userIds: audience.blockerIds, frame: { type: 'message.new', data: blocked } },
  );
  void sendPush(backend, {
    userIds: audience.pushIds,
    title: audience.groupName,
    body: [authorName, text || route?.name].filter(Boolean).join(': '),
    data: { type: 'message', groupId },
  });
}
