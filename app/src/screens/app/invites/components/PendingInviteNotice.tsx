import { useQuery } from '@tanstack/react-query';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { inviteKeys } from '@/services/groups/query-keys';
import { usePendingInviteCode } from '@/stores/invites.store';
import { useWayfellow } from '@/stores/wayfellow.store';
import { deadInviteReason } from '../dead-invite';

/** Tells someone who opened an invite link while signed out what waits for them after sign-up. */
export function PendingInviteNotice(): ReactNode {
  const code = usePendingInviteCode();
  return code !== null && <GuestPreview code={code} />;
}

function GuestPreview({ code }: { code: string }): ReactNode {
  const { t } = useTranslation(['invites', 'common']);
  const { pendingInvite } = useWayfellow();
  const { data: invite, error } = useQuery({
    queryKey: inviteKeys.preview(code),
    queryFn: () => pendingInvite.previewAsGuest(code),
    retry: false,
  });

  const deadReason = deadInviteReason(error);
  if (deadReason) {
    return (
      <Notice
        tone="warning"
        title={t(`dead.${deadReason}.title`)}
        message={t(`dead.${deadReason}.message`)}
      />
    );
  }

  const title = invite
    ? t('join.invitedTo', {
        inviter: invite.inviterName ?? t('join.someone'),
        name: invite.group?.name ?? t('common:appName'),
      })
    : t('join.waiting');
  return <Notice icon={Ticket} title={title} message={t('join.signUpFirst')} />;
}
