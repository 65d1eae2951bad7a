import { localDateOf } from '@wayfellow/core';
import { documentNamed } from '@/database/documents.table';
import type { AccountBase } from '../account-base';

const CURRENT_TURN_KEY = 'step-sensor-turn';

/** One account's spell as the phone's user, until another account reads the sensor. */
interface Turn {
  id: string;
  /** Null for the phone's first account, which has all of the sensor's history. */
  handover: { date: string; steps: number } | null;
}

/**
 * Reads the sensor's total for a date, less the steps from before this account took the phone over
 * from another. The sensor keeps days of history, and knows nothing of accounts.
 */
export function createOwnTotals({
  database,
  device,
}: AccountBase): (date: string) => Promise<number> {
  const { clock, preferences, stepCounter } = device;
  const myLastTurn = documentNamed<Turn>(database, 'step-sensor-turn');

  async function currentTurn(): Promise<Turn> {
    const currentId = preferences.getItem(CURRENT_TURN_KEY);
    const mine = myLastTurn.read();
    if (mine && mine.id === currentId) return mine;
    if (currentId === null) return beginTurn(null);

    const date = localDateOf(clock.now());
    return beginTurn({ date, steps: await stepCounter.totalOn(date) });
  }

  function beginTurn(handover: Turn['handover']): Turn {
    const turn = { id: device.newUuid(), handover };
    myLastTurn.write(turn);
    preferences.setItem(CURRENT_TURN_KEY, turn.id);
    return turn;
  }

  return async (date) => {
    const { handover } = await currentTurn();
    if (handover && date < handover.date) return 0;
    const total = await stepCounter.totalOn(date);
    return date === handover?.date ? Math.max(0, total - handover.steps) : total;
  };
}
