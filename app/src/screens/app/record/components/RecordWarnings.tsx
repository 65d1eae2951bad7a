import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { Tag } from '@/components/Tag';
import { isBlocked, useLocationAccess } from '../hooks/useLocationAccess';
import { useSettingsAction } from '../hooks/useSettingsAction';

/** Whatever puts the running session at risk. */
export function RecordWarnings({ isStorageFull }: { isStorageFull: boolean }): ReactNode {
  const { t } = useTranslation('record');
  const { access } = useLocationAccess();
  const settings = useSettingsAction();
  return (
    <>
      {isStorageFull && (
        <Notice
          tone="danger"
          icon={HardDrive}
          title={t('live.storageFull.title')}
          message={t('live.storageFull.message')}
        />
      )}
      {isBlocked(access) && (
        <Notice tone="danger" message={t(`access.${access}.title`)} action={settings} />
      )}
      {access === 'whileInUse' && (
        <Tag tone="warning" icon={TriangleAlert} label={t('access.whileInUse.title')} />
      )}
    </>
  );
}
