import { useCallback, useEffect, useState } from 'react';
import { useToasts } from '@/components/useToasts';
import type { LocationAccess } from '@/device/location';
import { useWayfellow } from '@/stores/wayfellow.store';

export type BlockedAccess = 'denied' | 'approximate' | 'switchedOff';

export function isBlocked(access: LocationAccess | null): access is BlockedAccess {
  return access === 'denied' || access === 'approximate' || access === 'switchedOff';
}

/** What the phone allows, or null until it has answered. Checked again on return from Settings. */
export function useLocationAccess(): { access: LocationAccess | null; check(): void } {
  const { location, lifecycle } = useWayfellow().device;
  const toast = useToasts();
  const [access, setAccess] = useState<LocationAccess | null>(null);

  const check = useCallback(() => {
    location.access().then(setAccess, toast.failure);
  }, [location, toast]);

  useEffect(() => {
    check();
    return lifecycle.onChange((isForeground) => {
      if (isForeground) check();
    });
  }, [check, lifecycle]);

  return { access, check };
}
