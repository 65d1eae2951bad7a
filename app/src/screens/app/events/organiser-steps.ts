import type { EventState } from '@wayfellow/core';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Radio from 'lucide-react-native/icons/radio';
import Trash from 'lucide-react-native/icons/trash';
import type { Events } from '@/services/events/events.service';

export type StepName = 'publish' | 'close' | 'reopen' | 'start' | 'end' | 'cancel' | 'delete';

interface Step {
  icon: LucideIcon;
  variant: 'primary' | 'secondary' | 'dangerSoft';
  take(events: Events, id: string): Promise<void>;
}

const open: Step['take'] = (events, id) => events.edit(id, { registrationOpen: true });
const close: Step['take'] = (events, id) => events.edit(id, { registrationOpen: false });

export const STEPS: Record<StepName, Step> = {
  publish: { icon: LockOpen, variant: 'primary', take: open },
  close: { icon: Lock, variant: 'secondary', take: close },
  reopen: { icon: LockOpen, variant: 'secondary', take: open },
  start: { icon: Radio, variant: 'secondary', take: (events, id) => events.start(id) },
  end: { icon: Flag, variant: 'secondary', take: (events, id) => events.end(id) },
  cancel: { icon: Ban, variant: 'dangerSoft', take: (events, id) => events.cancel(id) },
  delete: { icon: Trash, variant: 'dangerSoft', take: (events, id) => events.deleteDraft(id) },
};

export function stepsFrom(state: EventState, isRegistrationOpen: boolean): StepName[] {
  if (state === 'draft') return ['publish', 'delete'];
  if (state === 'open') return [isRegistrationOpen ? 'close' : 'reopen', 'start', 'cancel'];
  return state === 'live' ? ['end', 'cancel'] : [];
}
