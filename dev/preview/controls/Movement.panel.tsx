import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import type { CourseName } from '../../stand-ins/courses';
import type { PreviewProps } from '../preview';
import { Choice, type Options, Panel, Toggle } from './fields';

const COURSE_OPTIONS: Options<CourseName> = [
  ['park', 'Park, 3 km'],
  ['streets', 'Streets, 6 km'],
  ['hills', 'Hills, 17 km'],
  ['straight', 'Straight line'],
];

const PACE_OPTIONS: Options<number> = [
  [720, 'Walk, 12:00 /km'],
  [390, 'Jog, 6:30 /km'],
  [330, 'Run, 5:30 /km'],
  [300, 'Run, 5:00 /km'],
  [240, 'Race, 4:00 /km'],
  [144, 'Ride, 25 km/h'],
  [90, 'Ride, 40 km/h'],
];

export function MovementPanel({ preview }: PreviewProps): ReactNode {
  const { isMoving, secondsPerKm } = useStore(preview.store, (state) => state.choices);
  const course = useStore(preview.phone.store, (state) => state.course);
  const [kilometres, setKilometres] = useState('1');

  return (
    <Panel title="Movement">
      <Toggle
        label="Moving"
        value={isMoving}
        onChange={(isMoving) => preview.choose({ isMoving })}
      />
      <Choice
        label="Course"
        options={COURSE_OPTIONS}
        value={course}
        onChange={(course) => preview.phone.set({ course, travelledM: 0 })}
      />
      <Choice
        label="Pace"
        options={PACE_OPTIONS}
        value={secondsPerKm}
        onChange={(secondsPerKm) => preview.choose({ secondsPerKm })}
      />
      <form className="row" action={() => preview.cover(Number(kilometres) * 1000)}>
        <label>
          Kilometres
          <input
            type="number"
            required
            min={0.01}
            max={200}
            step="any"
            value={kilometres}
            onChange={({ target }) => setKilometres(target.value)}
          />
        </label>
        <button>Cover now</button>
      </form>
      <button onClick={() => preview.phone.set({ travelledM: 0 })}>Back to the start</button>
    </Panel>
  );
}
