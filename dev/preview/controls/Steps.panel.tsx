import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { StepAccess } from '@/device/step-counter';
import { takeSteps } from '../../stand-ins/step-counter';
import type { PreviewProps } from '../preview';
import { Choice, type Options, Panel } from './fields';

const ANSWER_OPTIONS: Options<StepAccess> = [
  ['allDay', 'Allowed'],
  ['healthUnshared', 'Health Connect refused'],
  ['healthEmpty', 'Health Connect empty'],
  ['healthMissing', 'No Health Connect'],
  ['denied', 'Denied'],
];

const ACCESS_OPTIONS: Options<StepAccess> = [
  ['unasked', 'Not asked yet'],
  ...ANSWER_OPTIONS,
  ['noSensor', 'No sensor'],
];

export function StepsPanel({ preview: { phone } }: PreviewProps): ReactNode {
  const { stepAccess, stepAnswer } = useStore(phone.store);

  return (
    <Panel title="Steps">
      <Choice
        label="Motion access"
        options={ACCESS_OPTIONS}
        value={stepAccess}
        onChange={(stepAccess) => phone.set({ stepAccess })}
      />
      <Choice
        label="Motion answer"
        options={ANSWER_OPTIONS}
        value={stepAnswer}
        onChange={(stepAnswer) => phone.set({ stepAnswer })}
      />
      <div className="row">
        {[100, 1000, 5000].map((steps) => (
          <button key={steps} onClick={() => takeSteps(phone, steps)}>
            +{steps} steps
          </button>
        ))}
      </div>
      <p>The app checks its access each time it comes to the front.</p>
    </Panel>
  );
}
