import { logSession } from './uploads';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** Builders that tell the time by one server's clock. */
export function challengeBuilders(server) {
  const fromNow = (ms) => new Date(server.clock.now() + ms).toISOString();

  /** Run 10 km within a week, unless told. With a `groupId`, it is that group's. */
  const draft = (fields = {}) => ({
    scope: fields.groupId ? 'group' : 'solo',
    kind: 'distance',
    activityType: 'run',
    targetValue: 10_000,
    deadline: fromNow(7 * DAY_MS),
    ...fields,
  });

  async function setChallenge(user, fields = {}) {
    const { status, body } = await user.post('/challenges', draft(fields));
    if (status !== 200) throw new Error(`The challenge was refused: ${body.error.message}`);
    return body;
  }

  /** Logs a session that starts `afterMs` from now. */
  const move = (user, distanceM, { afterMs = HOUR_MS, ...fields } = {}) =>
    logSession(user, { distanceM, startedAt: fromNow(afterMs), ...fields });

  return { fromNow, draft, setChallenge, move };
}

/** The challenge as a user sees it now. */
export async function seenBy(user, { id }) {
  return (await user.get(`/challenges/${id}`)).body;
}
