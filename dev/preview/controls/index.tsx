import type { ReactNode } from 'react';
import type { PreviewProps } from '../preview';
import { CodePanel } from './Code.panel';
import { LocationPanel } from './Location.panel';
import { MovementPanel } from './Movement.panel';
import { OutputPanel } from './Output.panel';
import { PhonePanel } from './Phone.panel';
import { StepsPanel } from './Steps.panel';
import { TimePanel } from './Time.panel';

export function Controls({ preview }: PreviewProps): ReactNode {
  return (
    <>
      <CodePanel preview={preview} />
      <MovementPanel preview={preview} />
      <TimePanel preview={preview} />
      <LocationPanel preview={preview} />
      <StepsPanel preview={preview} />
      <PhonePanel preview={preview} />
      <OutputPanel preview={preview} />
    </>
  );
}
