import { Cron } from 'croner';
import type { Backend } from './backend';
import { settleChallenges } from './services/challenge-settle.service';
import { forgetOldCodes } from './services/code.service';
import { announceLiveEvents } from './services/event-news.service';
import { forgetOldPresence } from './services/presence.service';
import { forgetOldRateLimits } from './services/rate-limit.service';

interface Job {
  pattern: string;
  run(backend: Backend): Promise<void>;
}

// Every instance runs every job, so each must be safe to run twice at once.
const JOBS: Job[] = [
  { pattern: '*/5 * * * * *', run: announceLiveEvents },
  { pattern: '*/5 * * * * *', run: settleChallenges },
  { pattern: '@hourly', run: forgetOldCodes },
  { pattern: '@hourly', run: forgetOldRateLimits },
  { pattern: '@hourly', run: forgetOldPresence },
];

/** Returns a function that stops the jobs, and waits for those that are running. */
export function scheduleJobs(backend: Backend): () => Promise<void> {
  const stops = JOBS.map((job) => schedule(backend, job));
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
  };
}

function schedule(backend: Backend, { pattern, run }: Job): () => Promise<void> {
  let latestRun = Promise.resolve();
  const cron = new Cron(pattern, { protect: true }, () => {
    latestRun = run(backend).catch((err: unknown) => {
      backend.log.error({ err, job: run.name }, 'A job failed');
    });
    return latestRun;
  });
  return () => {
    cron.stop();
    return latestRun;
  };
}
