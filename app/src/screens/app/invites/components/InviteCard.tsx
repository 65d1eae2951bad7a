import { inviteCodeText } from '@wayfellow/core';
import type { Invite } from '@wayfellow/server/schemas/invite.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

interface InviteCardProps {
  invite: Invite;
  groupName?: string;
}

export function InviteCard({ invite, groupName }: InviteCardProps): ReactNode {
  const { t } = useTranslation(['invites', 'common']);
  return (
    <Card className="gap-4 py-5">
      <View className="gap-0.5">
        <Text variant="section" role="heading" className="text-center">
          {t('headline', { name: groupName ?? t('common:appName') })}
        </Text>
        <Text variant="detail" className="text-center">
          {t('scan')}
        </Text>
      </View>
      {/* Scanners need dark on light with a clear margin, in the dark scheme too. */}
      <View
        accessible
        role="img"
        aria-label={t('qrCode')}
        className="self-center rounded-3xl border border-border bg-white p-5"
      >
        <QRCode value={invite.url} size={168} />
      </View>
      <View className="gap-0.5">
        <Text
          variant="title"
          selectable
          allowFontScaling={false}
          className="text-center tracking-widest"
        >
          {inviteCodeText(invite.code)}
        </Text>
        <Text variant="detail" selectable className="text-center">
          {invite.url}
        </Text>
      </View>
    </Card>
  );
}
