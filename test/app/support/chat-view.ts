const textsOf = (messages) => messages.map(({ text }) => text);

export const numbered = (count) => Array.from({ length: count }, (_, index) => String(index + 1));

/** A chat as the phone's screen would show it. */
export function viewChat({ account }, groupId) {
  const chatWindow = account.chat.openWindow(groupId);
  return {
    ...chatWindow,
    texts: () => textsOf(chatWindow.read().messages),
    unsentTexts: () => textsOf(chatWindow.read().unsent),
    send: (text, attachment = {}) => account.chat.send(groupId, { text, ...attachment }),
    /** Resolves once nothing is missing up to that number. It needs no timers. */
    caughtUpTo: (seq) =>
      new Promise((resolve) => {
        const check = () => chatWindow.read().caughtUpSeq >= seq && resolve();
        account.database.watch(check);
        check();
      }),
  };
}
