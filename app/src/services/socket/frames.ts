import type { ServerFrame } from '@wayfellow/server/realtime/frames';

export type { RequestFrame } from '@wayfellow/server/schemas/socket.schema';
export type { ServerFrame };

export type FrameType = ServerFrame['type'];

type FrameOf<Type extends FrameType> = Extract<ServerFrame, { type: Type }>;

export type FrameData<Type extends FrameType> = FrameOf<Type>['data'];

export function isFrame<Type extends FrameType>(
  frame: ServerFrame,
  type: Type,
): frame is FrameOf<Type> {
  return frame.type === type;
}
