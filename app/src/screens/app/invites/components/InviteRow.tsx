import { inviteCodeText } from '@wayfellow/core';
import type { Invite } from '@wayfellow/server/schemas/invite.schema';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/Confirm';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useToasts } from '@/components/useToasts';
import { useAttempt } from '@/lib/useAttempt';
import { useFormat } from '@/lib/useFormat';
import { useAccount } from '@/stores/account.store';

export function InviteRow({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation('invites');
  const { invites } = useAccount();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const format = useFormat();
  const toast = useToasts();
  const code = inviteCodeText(invite.code);
  const expiry = t('expires', { day: format.day(Date.parse(invite.expiresAt)) });

  async function revoke(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('revoke.title'),
      message: t('revoke.message'),
      confirmLabel: t('revoke.action'),
    });
    if (!isConfirmed) return;
    await invites.revoke(invite);
    toast.success(t('revoke.done'));
  }

  return (
    <RowGroup>
      <Row
        title={code}
        detail={`${t('uses', { count: invite.uses })} · ${expiry}`}
        trailing={
          <IconButton
            icon={Link2Off}
            tone="danger"
            label={t('revoke.label', { code })}
            onPress={() => attempt(revoke)}
          />
        }
      />
    </RowGroup>
  );
}
