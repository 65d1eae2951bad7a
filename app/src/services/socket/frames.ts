import type { ServerFrame } from '@wayfellow/server/realtime/frames';

export type { RequestFrame } from '@wayfellow/server/schemas/socket.schema';
export type { ServerFrame };

export type FrameType = ServerFrame['type'];

type DataByType = { [Frame in ServerFrame as Frame['type']]: Frame['data'] };

export type FrameData<Type extends FrameType> = DataByType[Type];

export function isFrame<Type extends FrameType>(
  frame: ServerFrame,
  type: Type,
): frame is ServerFrame & { data: FrameData<Type> } {
  return frame.type === type;
}
