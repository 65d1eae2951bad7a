import { once } from 'node:events';
import { Hono } from 'hono';
import { onTestFinished } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { createMemoryServer } from './memory-server';
import { launchServices } from './mover';

export const GROUP_ID = 'club';

const PAGE_SIZE = 50;

/** The calls that a phone catches up with, over one group's `messages`. */
function chatCalls(messages) {
  const reply = (c, body) => c.json(body, 200, { 'Wayfellow-Api': '1' });
  const chat = () => ({ groupId: GROUP_ID, lastSeq: messages.length, readSeq: 0, unread: 0 });

  function pageOf({ after, before = Infinity }) {
    if (after) return messages.filter(({ seq }) => seq > after).slice(0, PAGE_SIZE);
    const earlier = messages.filter(({ seq }) => seq < before);
    return earlier.slice(-PAGE_SIZE).reverse();
  }

  return new Hono()
    .on('GET', ['/blocks', '/events'], (c) => reply(c, { items: [], next: null }))
    .get('/chats', (c) => reply(c, { items: [chat()] }))
    .get('/groups/:id/messages', (c) => reply(c, { items: pageOf(c.req.query()) }))
    .post('/groups/:id/messages', (c) => c.text('Only the socket takes messages here.', 503));
}

/** A `ws` server that echoes each `message.send` as `message.new`, beside an in-memory API. */
async function startEchoServer() {
  const wss = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(wss, 'listening');
  const messages = [];
  const memory = createMemoryServer();
  const calls = chatCalls(messages);

  const server = {
    url: `http://127.0.0.1:${wss.address().port}`,
    messages,
    /** How many sockets the phone has tried to open. */
    dials: 0,
    /** Resolves once the latest of them has closed. */
    lastSocketClosed: null,
    /** Closes each socket as it signs in. */
    isDown: false,
    /** Acts on frames, but sends none. */
    isMute: false,
    WebSocket: class extends WebSocket {
      constructor(url) {
        super(url);
        server.dials += 1;
        server.lastSocketClosed = new Promise((resolve) => this.on('close', resolve));
      }
    },
    async fetch(url, init) {
      const response = await calls.request(url, init);
      return response.status === 404 ? memory.fetch(url, init) : response;
    },
    emit(type, data = {}) {
      if (!server.isMute) wss.clients.forEach((ws) => ws.send(JSON.stringify({ type, data })));
    },
    /** Stores a message without announcing it. */
    store(text, { clientId = crypto.randomUUID(), authorId = 'ben' } = {}) {
      const seq = messages.length + 1;
      messages.push({ id: `message-${seq}`, groupId: GROUP_ID, seq, clientId, authorId, text });
      return messages.at(-1);
    },
    say: (text) => server.emit('message.new', server.store(text)),
    closeSockets: (code) => wss.clients.forEach((ws) => ws.close(code)),
    cutSockets: () => wss.clients.forEach((ws) => ws.terminate()),
    /** Resolves once it has acted on the next frame of the type. */
    next: (type) => once(wss, type),
  };

  function echo({ clientId, text }) {
    const known = messages.find((message) => message.clientId === clientId);
    const message = known ?? server.store(text, { clientId, authorId: memory.user.id });
    if (!known) server.emit('message.new', message);
    server.emit('message.ack', { clientId, message });
  }

  function handle(ws, frame) {
    if (server.isDown) return ws.close(1011);
    if (frame.type === 'auth') server.emit('ready', { userId: memory.user.id });
    if (frame.type === 'message.send') echo(frame.data);
    wss.emit(frame.type);
  }

  wss.on('connection', (ws) => ws.on('message', (text) => handle(ws, JSON.parse(text))));
  onTestFinished(() => {
    server.cutSockets();
    wss.close();
  });
  return server;
}

/** Resolves once the phone's socket is in the state. It needs no timers. */
export function socketReaches({ account }, wanted) {
  const { state } = account.socket;
  return new Promise((resolve) => {
    if (state.getState() === wanted) resolve();
    state.subscribe((now) => now === wanted && resolve());
  });
}

/** A phone that is connected to an echo server of its own. */
export async function moverOnEchoServer() {
  const server = await startEchoServer();
  const mover = await launchServices(server.url, {
    fetch: server.fetch,
    WebSocket: server.WebSocket,
  });
  await mover.wayfellow.auth.verifyCode('mover@wayfellow.test', '123456');
  await mover.sync();
  await socketReaches(mover, 'ready');
  return { mover, phone: mover.phone, server };
}
