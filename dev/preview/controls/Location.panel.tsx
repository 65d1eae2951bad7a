import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PhoneState } from '../../stand-ins/state';
import type { PreviewProps } from '../preview';
import { Choice, type Options, Panel } from './fields';

const ANSWER_OPTIONS: Options<PhoneState['locationAnswer']> = [
  ['always', 'Always'],
  ['whileInUse', 'While in use'],
  ['approximate', 'Approximate'],
  ['denied', 'Denied'],
];

const ACCESS_OPTIONS: Options<PhoneState['locationAccess']> = [
  ['unasked', 'Not asked yet'],
  ...ANSWER_OPTIONS,
  ['switchedOff', 'Switched off'],
];

const SIGNAL_OPTIONS: Options<PhoneState['gpsAccuracyM']> = [
  [5, 'Good, 5 m'],
  [25, 'Weak, 25 m'],
  [60, 'Unusable, 60 m'],
  [null, 'None'],
];

export function LocationPanel({ preview: { phone } }: PreviewProps): ReactNode {
  const { locationAccess, locationAnswer, gpsAccuracyM, isTracking } = useStore(phone.store);

  return (
    <Panel title="Location">
      <Choice
        label="Location access"
        options={ACCESS_OPTIONS}
        value={locationAccess}
        onChange={(locationAccess) => phone.set({ locationAccess })}
      />
      <Choice
        label="Answer if asked"
        options={ANSWER_OPTIONS}
        value={locationAnswer}
        onChange={(locationAnswer) => phone.set({ locationAnswer })}
      />
      <Choice
        label="GPS signal"
        options={SIGNAL_OPTIONS}
        value={gpsAccuracyM}
        onChange={(gpsAccuracyM) => phone.set({ gpsAccuracyM })}
      />
      <p>The location task is {isTracking ? 'running' : 'stopped'}.</p>
    </Panel>
  );
}
