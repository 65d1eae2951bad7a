import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { validator } from 'hono/validator';
import * as z from 'zod';
import type { SentCode } from '../sent-code';
import { devSettings } from '../settings';
import type { ClockSetting, SimulatedClock } from '../stand-ins/clock';

const SHOWN_CODES = 20;

const clockChangeSchema = z.object({
  speed: z.int().min(1).optional(),
  moveTo: z.int().optional(),
});

export type ClockChange = z.infer<typeof clockChangeSchema>;

export interface DeskState {
  clock: ClockSetting;
  /** Newest first. */
  codes: SentCode[];
}

interface DeskParts {
  codes: SentCode[];
  clock: SimulatedClock;
  saveClock(): Promise<void>;
}

/**
 * The developer's side door: sign-in codes and the clock. Anyone who reads it can sign in as
 * anyone, so it has a port of its own that is served on loopback only.
 */
export function createDesk({ codes, clock, saveClock }: DeskParts): Hono {
  const state = (): DeskState => ({ clock: clock.setting, codes: codes.slice(0, SHOWN_CODES) });

  return new Hono()
    .use(cors({ origin: devSettings.previewOrigins }))
    .get('/', (c) => {
      const lines = state().codes.map(({ code, to }) => `${code}  ${to}`);
      return c.text(['Sign-in codes, newest first', '', ...lines].join('\n'), 200, {
        Refresh: '2',
      });
    })
    .get('/state', (c) => c.json(state()))
    .post(
      '/clock',
      validator('json', (body) => clockChangeSchema.parse(body)),
      async (c) => {
        const { speed, moveTo } = c.req.valid('json');
        if (speed) clock.setSpeed(speed);
        if (moveTo) clock.advance(Math.max(0, moveTo - clock.now()));
        await saveClock();
        return c.json(state());
      },
    );
}
