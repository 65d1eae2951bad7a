import { randomUUID } from 'node:crypto';
import { encodeSegments } from '@wayfellow/core';
import { COURSES } from '../../dev/stand-ins/courses';

/**
 * The body of a session's upload, with a fix each second at a steady pace (5:00 /km unless told).
 * `legs` splits it into segments: `[{ distanceM, seconds, pauseSeconds }]`.
 */
export function sessionUpload({
  distanceM = 1000,
  seconds = Math.round(distanceM * 0.3),
  legs = [{ distanceM, seconds }],
  startedAt = Date.now() - 13 * 3_600_000,
  course = COURSES.straight,
  ...fields
} = {}) {
  const start = new Date(startedAt);
  const segments = [];
  let t = start.getTime();
  let coveredM = 0;
  for (const leg of legs) {
    segments.push(
      Array.from({ length: leg.seconds + 1 }, (_, second) => ({
        ...course(coveredM + (leg.distanceM * second) / leg.seconds),
        t: t + second * 1000,
        accuracyM: 5,
      })),
    );
    t += (leg.seconds + (leg.pauseSeconds ?? 0)) * 1000;
    coveredM += leg.distanceM;
  }
  return {
    type: 'run',
    startedAt: start.toISOString(),
    endedAt: new Date(t).toISOString(),
    localDate: start.toISOString().slice(0, 10),
    segments: encodeSegments(segments, start.getTime()),
    ...fields,
  };
}

/** Uploads a new session as `user`, and resolves to it as the server measured it. */
export async function logSession(user, options = {}) {
  const { status, body } = await user.put(`/sessions/${randomUUID()}`, sessionUpload(options));
  if (status !== 200) throw new Error(`The upload was refused: ${body.error.message}`);
  return body;
}
