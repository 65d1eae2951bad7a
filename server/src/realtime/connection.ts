import { randomUUID } from 'node:crypto';
import { SOCKET_CLOSE } from '@wayfellow/core';
import type { WebSocket } from 'ws';
import type { Backend } from '../backend';
import { sha256 } from '../lib/hash';
import { authFrameSchema } from '../schemas/socket.schema';
import { ownEventIds } from '../services/event-news.service';
import { groupIdsOf } from '../services/membership.service';
import { addPresence, removePresence } from '../services/presence.service';
import { findUserByToken } from '../services/token.service';
import { Conversation } from './conversation';
import type { Hub } from './hub';
import { sendFrame } from './send';

const AUTH_DEADLINE_MS = 10_000;
const MAX_FRAMES_PER_HEARTBEAT = 300;

/** One socket's life: its sign-in, its frames one at a time, its heartbeats and its end. */
export class Connection {
  readonly id = randomUUID();
  /** Resolves once the socket has closed and its last work is done. */
  readonly ended: Promise<void>;
  private conversation: Conversation | null = null;
  private lastWork = Promise.resolve();
  private framesSinceHeartbeat = 0;
  private hasAnsweredPing = true;

  constructor(
    private readonly backend: Backend,
    private readonly hub: Hub,
    private readonly socket: WebSocket,
  ) {
    hub.add(socket);
    const authDeadline = setTimeout(() => socket.close(SOCKET_CLOSE.authMissing), AUTH_DEADLINE_MS);
    socket.once('message', () => clearTimeout(authDeadline));
    socket.on('message', (data) => {
      if (this.admitFrame()) this.inTurn(() => this.receive(readJson(data.toString())));
    });
    socket.on('ping', () => this.admitFrame());
    socket.on('pong', () => {
      this.hasAnsweredPing = this.admitFrame();
    });
    // An oversized or malformed frame. The library has already closed the socket.
    socket.on('error', (err) => backend.log.debug({ err }, 'A socket broke the protocol'));
    this.ended = new Promise((resolve) => {
      socket.on('close', () => {
        clearTimeout(authDeadline);
        this.inTurn(() => this.signOff());
        resolve(this.lastWork);
      });
    });
  }

  /** A phone's JavaScript never sees the protocol's pings, so it gets a frame as well. */
  beat(): void {
    if (!this.hasAnsweredPing) return this.socket.terminate();
    this.hasAnsweredPing = false;
    this.framesSinceHeartbeat = 0;
    this.socket.ping();
    sendFrame(this.socket, { type: 'heartbeat', data: {} });
  }

  private get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private admitFrame(): boolean {
    this.framesSinceHeartbeat += 1;
    if (this.framesSinceHeartbeat > MAX_FRAMES_PER_HEARTBEAT) this.socket.close(SOCKET_CLOSE.flood);
    return this.isOpen;
  }

  private inTurn(work: () => Promise<void>): void {
    this.lastWork = this.lastWork.then(work).catch((err: unknown) => {
      this.backend.log.error({ err }, 'A socket failed');
      this.socket.close(SOCKET_CLOSE.serverError);
    });
  }

  private async receive(frame: unknown): Promise<void> {
    if (!this.isOpen) return;
    if (!this.conversation) return this.signIn(frame);
    const answer = await this.conversation.answer(frame);
    if (answer) sendFrame(this.socket, answer);
  }

  /** Each topic is joined before the read that it guards, so a sign-out or removal can't slip by. */
  private async signIn(frame: unknown): Promise<void> {
    const { backend, hub, socket } = this;
    const auth = authFrameSchema.safeParse(frame).data;
    if (!auth) return socket.close(SOCKET_CLOSE.authMissing);

    hub.join(socket, `token:${sha256(auth.data.token)}`);
    const user = await findUserByToken(backend.db, auth.data.token);
    if (!user) return socket.close(SOCKET_CLOSE.signedOut);

    const { id, verified } = user;
    hub.join(socket, `user:${id}`);
    this.conversation = new Conversation(backend, hub, socket, { id, verified });
    await addPresence(backend.db, this.id, id);
    if (verified) await this.followGroupsAndEvents(id);
    sendFrame(socket, { type: 'ready', data: { userId: id } });
  }

  private async followGroupsAndEvents(userId: string): Promise<void> {
    const { backend, hub, socket } = this;
    for (const id of await groupIdsOf(backend.db, userId)) {
      hub.joinUnlessUnfollowed(socket, `group:${id}`);
    }
    for (const id of await ownEventIds(backend, userId)) hub.join(socket, `event:${id}`);
  }

  private async signOff(): Promise<void> {
    if (this.conversation) await removePresence(this.backend.db, this.id);
  }
}

/** What isn't JSON stays text, which no frame's schema accepts. */
function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}
