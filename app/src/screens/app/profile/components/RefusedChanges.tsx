import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAttempt } from '@/lib/useAttempt';
import { useAccount } from '@/stores/account.store';
import { useProfileRefusal } from '@/stores/profile.store';

/** Draws nothing unless the server has refused an edit to the profile. */
export function RefusedChanges(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { profile } = useAccount();
  const attempt = useAttempt();
  const refusal = useProfileRefusal();
  if (refusal === null) return null;

  return (
    <View className="gap-2">
      <Notice
        tone="danger"
        title={t('refused.title')}
        message={refusal}
        action={{ label: t('common:retry'), onPress: () => attempt(profile.retryChanges) }}
      />
      <Button
        label={t('refused.undo')}
        variant="secondary"
        onPress={() => attempt(profile.undoChanges)}
      />
    </View>
  );
}
