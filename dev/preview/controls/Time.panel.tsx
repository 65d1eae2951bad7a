import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewProps } from '../preview';
import { Choice, type Options, Panel } from './fields';

const SPEED_OPTIONS: Options<number> = [
  [1, 'Real time'],
  [5, '5 times'],
  [20, '20 times'],
  [60, '60 times'],
];

const SKIPS: Options<number> = [
  [millisecondsInMinute, '+1 min'],
  [millisecondsInHour, '+1 hour'],
  [millisecondsInDay, '+1 day'],
];

export function TimePanel({ preview }: PreviewProps): ReactNode {
  const { desk } = preview;
  const now = useStore(preview.store, (state) => state.now);
  const speed = useStore(desk.store, (state) => state.speed);

  return (
    <Panel title="Time">
      <p>{format(now, 'EEE d MMM, HH:mm:ss')}, on the server too</p>
      <Choice
        label="Time speed"
        options={SPEED_OPTIONS}
        value={speed}
        onChange={(speed) => desk.changeClock({ speed })}
      />
      <div className="row">
        {SKIPS.map(([ms, text]) => (
          <button key={text} onClick={() => desk.changeClock({ moveTo: desk.now() + ms })}>
            {text}
          </button>
        ))}
      </div>
    </Panel>
  );
}
