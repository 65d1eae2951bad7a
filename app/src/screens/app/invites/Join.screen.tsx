import { useMutation } from '@tanstack/react-query';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { QueryView } from '@/components/QueryView';
import { useToasts } from '@/components/useToasts';
import { ScrollPage } from '@/layouts/ScrollPage';
import type { ScreenProps } from '@/navigation/screens';
import { GroupPreview } from '@/screens/app/groups/components/GroupPreview';
import { useAccount } from '@/stores/account.store';
import { useInvitePreview } from '@/stores/invites.store';
import { deadInviteReason } from './dead-invite';

export function JoinScreen({ navigation, route }: ScreenProps<'Join'>): ReactNode {
  const { code } = route.params;
  const { t } = useTranslation(['invites', 'common']);
  const { groups } = useAccount();
  const query = useInvitePreview(code);
  const deadReason = deadInviteReason(query.error);
  const joinedGroupId = query.data?.group?.myRole ? query.data.group.id : null;

  // A member goes on to the group, whether they have just joined or were in it all along.
  useFocusEffect(
    useCallback(() => {
      if (joinedGroupId) navigation.replace('Group', { id: joinedGroupId });
    }, [navigation, joinedGroupId]),
  );

  if (deadReason) {
    return (
      <ScrollPage
        footer={<Button label={t('common:close')} size="lg" onPress={navigation.goBack} />}
      >
        <EmptyState
          icon={TicketX}
          tone="warning"
          title={t(`dead.${deadReason}.title`)}
          message={t(`dead.${deadReason}.message`)}
        />
      </ScrollPage>
    );
  }

  return (
    <QueryView query={query}>
      {({ group, inviterName }) => {
        const inviter = inviterName ?? t('join.someone');
        if (!group)
          return <AppInvite code={code} inviter={inviter} onAccepted={navigation.goBack} />;
        if (group.myRole) return <LoadingState />;
        return (
          <GroupPreview
            group={group}
            kicker={t('join.invitedBy', { inviter })}
            onJoin={() => groups.acceptInvite(code)}
          />
        );
      }}
    </QueryView>
  );
}

interface AppInviteProps {
  code: string;
  inviter: string;
  onAccepted(): void;
}

function AppInvite({ code, inviter, onAccepted }: AppInviteProps): ReactNode {
  const { t } = useTranslation(['invites', 'common']);
  const { groups } = useAccount();
  const toast = useToasts();
  const accepting = useMutation({ mutationFn: groups.acceptInvite, onError: toast.failure });
  return (
    <ScrollPage
      footer={
        <Button
          label={t('join.accept')}
          size="lg"
          isBusy={accepting.isPending}
          onPress={() => accepting.mutate(code, { onSuccess: onAccepted })}
        />
      }
    >
      <EmptyState
        icon={PartyPopper}
        title={t('join.invitedTo', { inviter, name: t('common:appName') })}
        message={t('join.appMessage')}
      />
    </ScrollPage>
  );
}
