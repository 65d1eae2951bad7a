import type { Sql } from '../lib/database';
import { type Page, PAGE_SIZE, toPage } from '../lib/page';
import type { Message, MessageRange } from '../schemas/message.schema';

const MESSAGE_COLUMNS = `
  messages.id, messages.group_id AS groupId, messages.seq, messages.client_id AS clientId,
  messages.author_id AS authorId, users.display_name AS authorName, messages.text,
  messages.route_id AS routeId, messages.sent_at AS sentAt, messages.hidden,
  blocks.blocked_id IS NOT NULL AS blocked, messages.whole_route AS whole, routes.name,
  IF(messages.whole_route, routes.distance_m, trimmed.distance_m) AS distanceM,
  IF(messages.whole_route, trimmed.whole_thumbnail_json, trimmed.thumbnail_json) AS thumbnailJson`;

/** Their one parameter is the reader. */
const MESSAGE_JOINS = `
  LEFT JOIN users ON users.id = messages.author_id
  LEFT JOIN blocks ON blocks.blocker_id = ? AND blocks.blocked_id = messages.author_id
  LEFT JOIN routes ON routes.id = messages.route_id
  LEFT JOIN trimmed_routes AS trimmed ON trimmed.route_id = messages.route_id`;

type PlainFields = Omit<Message, 'route' | 'routeDeleted' | 'sentAt' | 'hidden' | 'blocked'>;

type RouteFields =
  | { name: string; distanceM: number; thumbnailJson: string }
  | { name: null; distanceM: null; thumbnailJson: null };

type MessageRow = PlainFields &
  RouteFields & { sentAt: Date; hidden: number; blocked: number; whole: number | null };

function toMessage({ name, distanceM, thumbnailJson, whole, ...row }: MessageRow): Message {
  const message: Message = {
    ...row,
    route:
      name === null
        ? null
        : { name, distanceM, whole: Boolean(whole), thumbnail: JSON.parse(thumbnailJson) },
    routeDeleted: whole !== null && name === null,
    sentAt: row.sentAt.toISOString(),
    hidden: Boolean(row.hidden),
    blocked: Boolean(row.blocked),
  };
  return message.hidden || message.blocked ? withoutContent(message) : message;
}

/** A withheld message still comes, emptied, so that a missing number is always a missed message. */
export function withoutContent(message: Message): Message {
  return {
    ...message,
    authorName: null,
    text: '',
    routeId: null,
    route: null,
    routeDeleted: false,
  };
}

export async function findSentMessage(
  sql: Sql,
  authorId: string,
  groupId: string,
  clientId: string,
): Promise<Message | undefined> {
  const row = await sql.first<MessageRow>(
    `SELECT ${MESSAGE_COLUMNS} FROM messages ${MESSAGE_JOINS}
     WHERE messages.author_id = ? AND messages.group_id = ? AND messages.client_id = ?`,
    [authorId, authorId, groupId, clientId],
  );
  return row && toMessage(row);
}

/** Runs forward from `after`, or else back from `before` or from the latest. */
export async function listMessages(
  sql: Sql,
  readerId: string,
  groupId: string,
  { after, before = Number.MAX_SAFE_INTEGER }: MessageRange,
): Promise<Page<Message>> {
  const isForward = after !== undefined;
  const order = isForward ? 'ASC' : 'DESC';
  // The page is cut before the joins. Otherwise MySQL may join and sort the group's whole history.
  const rows = await sql.all<MessageRow>(
    `SELECT ${MESSAGE_COLUMNS} FROM (
       SELECT * FROM messages WHERE group_id = ? AND seq > ? AND seq < ? ORDER BY seq ${order} LIMIT ?
     ) AS messages ${MESSAGE_JOINS}
     ORDER BY messages.seq ${order}`,
    [groupId, after ?? 0, before, PAGE_SIZE + 1, readerId],
  );
  return toPage(rows.map(toMessage), ({ seq }) => `${isForward ? 'after' : 'before'}_${seq}`);
}

export async function hiddenSeqs(sql: Sql, groupId: string): Promise<number[]> {
  const rows = await sql.all<{ seq: number }>(
    'SELECT seq FROM messages WHERE hidden = TRUE AND group_id = ? ORDER BY seq',
    [groupId],
  );
  return rows.map(({ seq }) => seq);
}
