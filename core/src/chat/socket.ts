/** Room for the longest message, even with every character escaped. */
export const MAX_FRAME_BYTES = 16 * 1024;

/** How often the server sends `heartbeat`. A link that is silent for twice as long is dead. */
export const HEARTBEAT_MS = 25_000;

/** Why the server closed a socket. After all but `signedOut`, reconnect with backoff. */
export const SOCKET_CLOSE = {
  frameTooLarge: 1009,
  serverError: 1011,
  reconnect: 1012,
  signedOut: 4401,
  authMissing: 4408,
  flood: 4429,
} as const;
