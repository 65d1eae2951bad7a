import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWayfellow } from '@/stores/wayfellow.store';
import { findWhereabouts, type Whereabouts } from '../whereabouts';

/** As a query, it is checked again on each return to the app, such as from Settings. */
export function useWhereabouts(): UseQueryResult<Whereabouts> {
  const { location } = useWayfellow().device;
  return useQuery({
    queryKey: ['whereabouts'],
    queryFn: () => findWhereabouts(location),
    gcTime: 0,
    persister: undefined,
  });
}
