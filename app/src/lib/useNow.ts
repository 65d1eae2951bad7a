import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useReducer } from 'react';
import { useWayfellow } from '@/stores/wayfellow.store';

/** The phone's time. It renders its caller again each minute, and on each return to the app. */
export function useNow(): number {
  const { clock, lifecycle } = useWayfellow().device;
  const [, renderAgain] = useReducer((renders: number) => renders + 1, 0);

  useEffect(() => lifecycle.onChange(() => renderAgain()), [lifecycle]);
  useEffect(() => {
    const timer = setInterval(renderAgain, millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);

  return clock.now();
}
