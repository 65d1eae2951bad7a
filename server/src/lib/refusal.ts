type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 410 | 413 | 422 | 429 | 503;

/** A request that we turn down on purpose. Its message is written for the user to read. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Also the answer for what exists but isn't the caller's to see. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `That ${thing} was not found.`);
}

export function tryAgainIn(waitMs: number): string {
  const minutes = Math.ceil(waitMs / 60_000);
  return minutes > 1 ? `Try again in ${minutes} minutes.` : 'Try again in a minute.';
}

export function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'Please sign in again.');
}

export function idTaken(thing: string): Refusal {
  return new Refusal(409, 'id_taken', `That id belongs to someone else's ${thing}.`);
}
