import { type DestinationStream, type Logger, pino } from 'pino';

/**
 * MySQL and SMTP errors quote what they were given, which may be a contact or a track. They all
 * have a code, so the code is logged in place of their message.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  const cause = 'code' in error ? { code: error.code } : { message: error.message };
  return { type: error.name, ...cause, stack: stack?.join('\n') };
}

export function openLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
