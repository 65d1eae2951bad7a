export interface Push {
  userIds: string[];
  title: string;
  body: string;
  /** What a tap on the notification opens. */
  data:
    | { type: 'message'; groupId: string }
    | { type: 'challenge'; groupId: string; challengeId: string }
    | { type: 'event'; eventId: string };
}

export interface PushSender {
  send(push: Push): Promise<void>;
}
