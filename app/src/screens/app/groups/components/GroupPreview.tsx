import { useMutation } from '@tanstack/react-query';
import type { Group } from '@wayfellow/server/schemas/group.schema';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconDisc } from '@/components/IconDisc';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { useToasts } from '@/components/useToasts';
import { ScrollPage } from '@/layouts/ScrollPage';
import { useIsCramped } from '@/lib/useIsCramped';
import { ReportGroupButton } from '../../chat/components/ReportGroupButton';
import { GroupEmblem } from './GroupEmblem';
import { GroupTags } from './GroupTags';

const PERKS = [
  { name: 'chat', icon: MessageCircle },
  { name: 'leaderboard', icon: Trophy },
  { name: 'challenges', icon: Target },
] as const;

interface GroupPreviewProps {
  group: Group;
  /** A line above the name, such as who sent the invite. */
  kicker?: string;
  onJoin(): Promise<void>;
}

/** A group as seen from outside. */
export function GroupPreview({ group, kicker, onJoin }: GroupPreviewProps): ReactNode {
  const { t } = useTranslation('groups');
  const toast = useToasts();
  const joining = useMutation({
    mutationFn: onJoin,
    onSuccess: () => toast.success(t('preview.welcome', { name: group.name })),
    onError: toast.failure,
  });

  const footer = group.wasRemoved ? (
    <Notice
      tone="warning"
      title={t('preview.removed.title')}
      message={t('preview.removed.message')}
    />
  ) : (
    <Button
      label={t('preview.join')}
      size="lg"
      isBusy={joining.isPending}
      onPress={joining.mutate}
    />
  );

  return (
    <ScrollPage footer={footer}>
      <ReportGroupButton group={group} />
      <OfflineNotice message={t('preview.offline')} />
      <View className="items-center gap-3 px-2 py-3">
        <GroupEmblem group={group} size={96} />
        <View className="w-full gap-1">
          {kicker !== undefined && (
            <Text variant="strong" tone="accent" className="text-center">
              {kicker}
            </Text>
          )}
          <Text variant="title" role="heading" className="text-center">
            {group.name}
          </Text>
        </View>
        <GroupTags group={group} className="w-full justify-center" />
        {group.description !== '' && (
          <Text tone="muted" className="w-full text-center">
            {group.description}
          </Text>
        )}
      </View>
      {!group.wasRemoved && <WhatMembersGet />}
    </ScrollPage>
  );
}

function WhatMembersGet(): ReactNode {
  const { t } = useTranslation('groups');
  const isCramped = useIsCramped();
  return (
    <>
      <RowGroup>
        {PERKS.map(({ name, icon }) => (
          <Row
            key={name}
            leading={!isCramped && <IconDisc icon={icon} size={36} />}
            title={t(`preview.${name}`)}
          />
        ))}
      </RowGroup>
      <Text variant="detail" className="px-4 text-center">
        {t('preview.privacy')}
      </Text>
    </>
  );
}
