import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PreviewProps } from './preview';

/** What a phone's system draws over an app. */
export function SystemUi({ preview }: PreviewProps): ReactNode {
  const { now, wayfellow } = useStore(preview.store);
  const { isLocked, isOnline } = useStore(preview.phone.store);

  return (
    <>
      {!wayfellow && <div className="cover">The app is not running</div>}
      {isLocked && <div className="cover">The screen is locked</div>}
      <div className="status-bar">
        <span>{format(now, 'HH:mm')}</span>
        <span>{isOnline ? '5G' : 'No service'}</span>
      </div>
      <div className="home-bar" />
    </>
  );
}
