import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewProps } from '../preview';
import { Panel } from './fields';

const SHOWN_LINES = 4;

function Latest({ label, lines }: { label: string; lines: string[] }): ReactNode {
  return (
    <div>
      <p>{lines.length > 0 ? label : `${label}: nothing yet`}</p>
      <ul aria-label={label}>
        {lines.slice(-SHOWN_LINES).map((line, index) => (
          <li key={index}>{line}</li>
        ))}
      </ul>
    </div>
  );
}

export function OutputPanel({ preview }: PreviewProps): ReactNode {
  const state = useStore(preview.phone.store);

  return (
    <Panel title="From the app">
      <Latest label="Spoken" lines={state.spoken} />
      <Latest label="Shared" lines={state.shared} />
      <Latest label="Copied" lines={state.copied} />
      <Latest label="Opened" lines={state.openedUrls} />
      <p>
        Vibrations: {state.vibrations}. Trips to Settings: {state.settingsOpenings}.
      </p>
    </Panel>
  );
}
