import { useAccount } from '@/stores/account.store';
import { useMembers } from '@/stores/groups.store';

/** Admins lead the list, so its first page tells. Until that loads, the server's refusal does. */
export function useIsLastAdmin(groupId: string): boolean {
  const { id: myId } = useAccount();
  const members = useMembers(groupId).data?.pages[0]?.items ?? [];
  const [first, second] = members.filter(({ role }) => role === 'admin');
  return first?.userId === myId && !second;
}
