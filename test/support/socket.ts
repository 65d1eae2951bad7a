import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A socket that has sent nothing yet. `frames` gathers all that it hears. */
export async function openSocket(server, options = {}) {
  const ws = new WebSocket(`${server.url.replace('http', 'ws')}/socket`, options);
  const frames = [];
  ws.setMaxListeners(0);
  ws.on('message', (text) => frames.push(JSON.parse(text)));
  const closed = new Promise((resolve) => ws.on('close', resolve));
  await once(ws, 'open');

  const send = (type, data = {}) => ws.send(JSON.stringify({ type, data }));

  /** The data of every frame of a type so far. */
  const heard = (type) => frames.filter((frame) => frame.type === type).map(({ data }) => data);

  async function until(find) {
    const failure = closed.then((code) => new Error(`The socket closed with ${code}`));
    while (!find()) {
      const outcome = await Promise.race([once(ws, 'message'), failure]);
      if (outcome instanceof Error) throw outcome;
    }
    return find();
  }

  /** The data of the first such frame, whether it has come or is yet to. */
  const waitFor = (type, matches = () => true) => until(() => heard(type).find(matches));

  /** Resolves once the server has handled all that this socket sent, and its frames have come. */
  async function settle() {
    const before = heard('heartbeat').length;
    send('heartbeat');
    await until(() => heard('heartbeat').length > before);
  }

  /** Sends a message, and resolves to the frame that acknowledges or refuses it. */
  function say(groupId, text, { clientId = randomUUID(), ...fields } = {}) {
    const from = frames.length;
    send('message.send', { clientId, groupId, text, ...fields });
    const isAnswer = ({ type, data }) => type !== 'message.new' && data.clientId === clientId;
    return until(() => frames.slice(from).find(isAnswer));
  }

  function close() {
    ws.close();
    return closed;
  }

  return { ws, frames, closed, send, heard, waitFor, settle, say, close };
}

/** A user's socket, once it is ready. Stopping the server closes it. */
export async function connectSocket(server, user, options = {}) {
  const socket = await openSocket(server, options);
  socket.send('auth', { token: user.token });
  await socket.waitFor('ready');
  return socket;
}
