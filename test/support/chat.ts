import { randomUUID } from 'node:crypto';
import { foundGroup } from './groups';

/** Ana's group, with Ben in it. `path` is where its messages are. */
export async function chatOfTwo(server) {
  const [ana, ben] = await Promise.all([server.signUp('Ana'), server.signUp('Ben')]);
  const group = await foundGroup(server, ana, [ben]);
  return { ana, ben, group, path: `/groups/${group.id}/messages` };
}

/** Sends a message over HTTP, and resolves to it. */
export async function postMessage(user, group, text, fields = {}) {
  const draft = { clientId: randomUUID(), text, ...fields };
  const { status, body } = await user.post(`/groups/${group.id}/messages`, draft);
  if (status !== 200) throw new Error(`The message was refused: ${body.error.message}`);
  return body;
}

/** Follows `next` to the end of a group's messages. */
export async function readMessages(user, group, query = '') {
  const { body } = await user.get(`/groups/${group.id}/messages?${query}`);
  const rest = body.next ? await readMessages(user, group, `cursor=${body.next}`) : [];
  return [...body.items, ...rest];
}

/** As staff do it, in the database. */
export function hideMessage(server, message) {
  return server.db.run('UPDATE messages SET hidden = TRUE WHERE id = ?', [message.id]);
}
