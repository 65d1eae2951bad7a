import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { contactOf } from '../../seed/people';
import type { PreviewProps } from '../preview';
import { Panel } from './fields';

export function CodePanel({ preview }: PreviewProps): ReactNode {
  const { codes, isReachable } = useStore(preview.desk.store);
  const [latest] = codes;

  return (
    <Panel title="Sign-in code">
      {latest && (
        <>
          <output aria-label="Latest code">{latest.code}</output>
          <p>Sent to {latest.to}</p>
        </>
      )}
      <p>Sign up with any address or number, or sign in as {contactOf('maya')}.</p>
      {!isReachable && <strong role="alert">The dev server is not answering.</strong>}
    </Panel>
  );
}
