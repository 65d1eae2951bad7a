import type { Failure } from '../lib/explain-error';
import type { Message } from '../schemas/message.schema';

/** Who hears a frame. A token's topic takes its hash, and holds the sockets opened with it. */
export type Topic = `${'user' | 'token' | 'group' | 'event'}:${string}`;

/** Says only what has changed. A phone that shows it fetches it again. */
export type Hint =
  | { type: 'leaderboard.updated'; data: { groupId: string } }
  | { type: 'group.updated'; data: { groupId: string } }
  | { type: 'challenge.progress'; data: { challengeId: string; groupId: string | null } }
  | { type: 'event.leaderboard'; data: { eventId: string } };

export type ServerFrame =
  | Hint
  | { type: 'ready'; data: { userId: string } }
  | { type: 'heartbeat'; data: Record<string, never> }
  | { type: 'message.new'; data: Message }
  | { type: 'message.ack'; data: { clientId: string; message: Message } }
  | { type: 'message.refused'; data: Failure & { clientId: string } }
  | { type: 'frame.refused'; data: Failure };
