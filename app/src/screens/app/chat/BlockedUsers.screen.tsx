import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { EmptyState } from '@/components/EmptyState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { ScrollPage } from '@/layouts/ScrollPage';
import { nameOf } from '@/lib/name-of';
import type { Block } from '@/services/blocks.service';
import { useBlocking, useBlocks } from '@/stores/blocks.store';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const blocks = useBlocks();

  if (blocks.length === 0) {
    return (
      <ScrollPage>
        <EmptyState
          icon={ShieldCheck}
          title={t('blocked.emptyTitle')}
          message={t('blocked.emptyMessage')}
        />
      </ScrollPage>
    );
  }
  return (
    <ScrollPage>
      <OfflineNotice message={t('blocked.offline')} />
      <Text tone="muted">{t('blocked.about')}</Text>
      <RowGroup>
        {blocks.map((block) => (
          <BlockedRow key={block.userId} block={block} />
        ))}
      </RowGroup>
    </ScrollPage>
  );
}

function BlockedRow({ block: { userId, displayName } }: { block: Block }): ReactNode {
  const { t } = useTranslation('moderation');
  const { unblock } = useBlocking();
  const name = nameOf({ displayName });
  return (
    <Row
      leading={<Avatar name={displayName} size={40} />}
      title={name}
      trailing={
        <TextButton label={t('blocked.unblock')} onPress={() => unblock({ id: userId, name })} />
      }
    />
  );
}
