import { COURSES } from '../../../dev/stand-ins/courses';
import { moverInMemory } from './mover';

/** A run that has just been started. `fixAt` makes its fixes, at 3 m/s unless given the metres. */
export async function recordingUnderWay() {
  const { mover, phone } = await moverInMemory();
  await mover.start();
  const { startedAt } = mover.recording;
  const fixAt = (second, metres = second * 3) => ({
    ...COURSES.straight(metres),
    t: startedAt + second * 1000,
    accuracyM: 5,
  });
  return { mover, phone, fixAt };
}
