import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewProps } from '../preview';
import type { ScreenName } from '../screens';
import { Choice, type Options, Panel, Toggle } from './fields';

const SCREEN_OPTIONS: Options<ScreenName> = [
  ['small', 'Small, 320'],
  ['regular', 'Regular, 390'],
  ['large', 'Large, 430'],
];

export function PhonePanel({ preview }: PreviewProps): ReactNode {
  const { phone } = preview;
  const { isLocked, isOnline } = useStore(phone.store);
  const screen = useStore(preview.store, (state) => state.choices.screen);

  return (
    <Panel title="Phone">
      <Toggle label="Locked" value={isLocked} onChange={(isLocked) => phone.set({ isLocked })} />
      <Toggle
        label="Offline"
        value={!isOnline}
        onChange={(isOffline) => phone.set({ isOnline: !isOffline })}
      />
      <Choice
        label="Screen"
        options={SCREEN_OPTIONS}
        value={screen}
        onChange={(screen) => preview.choose({ screen })}
      />
      <form className="row" action={(form) => preview.openLink(String(form.get('link')))}>
        <label>
          Link
          <input name="link" type="url" required />
        </label>
        <button>Open</button>
      </form>
      <div className="row">
        <button onClick={() => preview.kill()}>Kill</button>
        <button onClick={() => preview.launch()}>Relaunch</button>
        <button onClick={() => preview.reinstall()}>Reinstall</button>
      </div>
      <a href="/phone.html" target="_blank" rel="noopener">
        Open a second phone
      </a>
    </Panel>
  );
}
