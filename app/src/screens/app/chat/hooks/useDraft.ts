import { MAX_MESSAGE_LENGTH, messageTextSchema } from '@wayfellow/core';
import { useState } from 'react';
import { useAccount } from '@/stores/account.store';

export interface Draft {
  text: string;
  /** Negative past the limit. */
  charactersLeft: number;
  canSend: boolean;
  type(text: string): void;
  /** Throws if the message can't be stored, and the draft then stays as it is. */
  send(): void;
}

/** What I am writing in a chat. Each keystroke is stored, so it outlives the screen and the app. */
export function useDraft(groupId: string): Draft {
  const { chat } = useAccount();
  const [text, setText] = useState(() => chat.draft(groupId));
  const tidied = messageTextSchema.safeParse(text);

  return {
    text,
    charactersLeft: MAX_MESSAGE_LENGTH - [...(tidied.data ?? text.trim())].length,
    canSend: tidied.success && tidied.data !== '',
    type(typed) {
      setText(typed);
      chat.saveDraft(groupId, typed);
    },
    send() {
      chat.send(groupId, { text });
      setText('');
    },
  };
}
