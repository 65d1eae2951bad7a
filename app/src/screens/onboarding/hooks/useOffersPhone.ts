import { useQuery } from '@tanstack/react-query';
import { useWayfellow } from '@/stores/wayfellow.store';

/** True until the server says that it sends no texts, so that a lost reply locks nobody out. */
export function useOffersPhone(): boolean {
  const { auth } = useWayfellow();
  const { data } = useQuery({
    queryKey: ['signInMethods'],
    queryFn: () => auth.signInMethods(),
    retry: false,
  });
  return data?.phone ?? true;
}
