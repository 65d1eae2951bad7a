import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePendingInviteCode } from '@/stores/invites.store';
import { useWayfellow } from '@/stores/wayfellow.store';

/** Opens the join screen for a link that has just come, or that has waited through sign-up. */
export function useOpenPendingInvite(): void {
  const navigation = useNavigation();
  const { pendingInvite } = useWayfellow();
  const code = usePendingInviteCode();

  useEffect(() => {
    if (!code) return;
    navigation.navigate('Join', { code });
    pendingInvite.clear();
  }, [code, navigation, pendingInvite]);
}
