import { MAX_MESSAGE_LENGTH, messageTextSchema } from '@wayfellow/core';
import { useState } from 'react';
import type { Attachment } from '@/services/chat/unsent';
import { useAccount } from '@/stores/account.store';

interface Draft {
  text: string;
  attachment: Attachment | null;
  /** Negative past the limit. */
  charactersLeft: number;
  canSend: boolean;
  type(text: string): void;
  attach(attachment: Attachment | null): void;
  /** Throws if the message can't be stored, and the draft then stays as it is. */
  send(): void;
}

/** What I am writing in a chat. Each keystroke is stored, so it outlives the screen and the app. */
export function useDraft(groupId: string): Draft {
  const { chat } = useAccount();
  const [text, setText] = useState(() => chat.draft(groupId));
  const [attachment, attach] = useState<Attachment | null>(null);
  const tidied = messageTextSchema.safeParse(text);

  return {
    text,
    attachment,
    charactersLeft: MAX_MESSAGE_LENGTH - [...(tidied.data ?? text.trim())].length,
    canSend: tidied.success && (tidied.data !== '' || attachment !== null),
    type(typed) {
      setText(typed);
      chat.saveDraft(groupId, typed);
    },
    attach,
    send() {
      chat.send(groupId, { text, ...attachment });
      setText('');
      attach(null);
    },
  };
}
