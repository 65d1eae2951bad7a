import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/stores/account.store';
import { useWayfellow } from '@/stores/wayfellow.store';
import { dateFormats, type DateFormats } from './format-dates';
import { quantityFormats, type QuantityFormats } from './format-quantities';

/** Writes figures in the mover's units, and numbers and dates in the device's locale. */
export function useFormat(): QuantityFormats & DateFormats {
  const { t } = useTranslation('units');
  const { units } = useUser();
  const { clock } = useWayfellow().device;
  return useMemo(
    () => ({ ...quantityFormats(t, units), ...dateFormats(t, clock) }),
    [t, units, clock],
  );
}
