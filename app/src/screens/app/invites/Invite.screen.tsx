import { useMutation } from '@tanstack/react-query';
import { INVITE_LIFETIME_DAYS } from '@wayfellow/core';
import Link from 'lucide-react-native/icons/link';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { SectionTitle } from '@/components/SectionTitle';
import { useToasts } from '@/components/useToasts';
import { FixedPage } from '@/layouts/FixedPage';
import { describeFailure } from '@/lib/describe-failure';
import type { ScreenProps } from '@/navigation/screens';
import { useAccount } from '@/stores/account.store';
import { useLiveInvites } from '@/stores/invites.store';
import { InviteCard } from './components/InviteCard';
import { InviteRow } from './components/InviteRow';
import { ShareButtons } from './components/ShareButtons';

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
  const { groupId, groupName } = route.params ?? {};
  const { t } = useTranslation('invites');
  const { invites } = useAccount();
  const toast = useToasts();
  const query = useLiveInvites(groupId);
  const newest = query.data?.pages[0]?.items[0];

  const { mutate: prepare, ...preparing } = useMutation({ mutationFn: invites.prepareToShare });
  useEffect(() => prepare(groupId), [prepare, groupId]);

  const creating = useMutation({
    mutationFn: () => invites.create(groupId),
    onSuccess: () => toast.success(t('created')),
    onError: toast.failure,
  });
  const newLink = { label: t('create'), onPress: () => creating.isPending || creating.mutate() };

  const header = newest && (
    <>
      <OfflineNotice message={t('offline')} />
      <InviteCard invite={newest} groupName={groupName} />
      <SectionTitle title={t('live')} action={newLink} />
    </>
  );

  const empty = (
    <EmptyState
      icon={Link}
      title={t('empty.title')}
      message={
        preparing.error
          ? describeFailure(preparing.error)
          : t('empty.message', { days: INVITE_LIFETIME_DAYS })
      }
      action={newLink}
    />
  );

  return (
    <FixedPage footer={newest && <ShareButtons url={newest.url} groupName={groupName} />}>
      <PagedList
        query={query}
        keyOf={({ code }) => code}
        renderItem={(invite) => <InviteRow invite={invite} />}
        header={header}
        empty={preparing.isPending || creating.isPending ? <LoadingState /> : empty}
      />
    </FixedPage>
  );
}
