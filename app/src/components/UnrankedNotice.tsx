import type { UnrankedReason } from '@wayfellow/core';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

/** Says why a session counts for no ranking. One that counts has no notice. */
export function UnrankedNotice({ reason }: { reason: UnrankedReason | null }): ReactNode {
  const { t } = useTranslation('activity');
  if (reason === null) return null;

  return (
    <Notice
      tone="warning"
      icon={Gauge}
      title={t('unranked.title')}
      message={t(`unranked.${reason}`)}
    />
  );
}
