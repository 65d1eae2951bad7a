import { useStore } from 'zustand';
import { useAccount } from './account.store';

export function useCuesSwitch(): { isOn: boolean; setOn(isOn: boolean): void } {
  const { cues } = useAccount();
  return { isOn: useStore(cues.store).isOn, setOn: cues.setOn };
}
