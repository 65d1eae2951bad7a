import type { ServerFrame } from '@wayfellow/server/realtime/frames';

export type { RequestFrame } from '@wayfellow/server/schemas/socket.schema';
export type { ServerFrame };

export type FrameType = ServerFrame['type'];

export type FrameData<Type extends FrameType> = Extract<ServerFrame, { type: Type }>['data'];

export function isFrame<Type extends FrameType>(
  frame: ServerFrame,
  type: Type,
): frame is ServerFrame & { data: FrameData<Type> } {
  return frame.type === type;
}
