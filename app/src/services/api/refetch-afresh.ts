import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Invalidating alone would settle for a first load that began before the change. */
export async function refetchAfresh(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
