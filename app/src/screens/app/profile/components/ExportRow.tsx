import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Row } from '@/components/Row';
import { useToneColor } from '@/components/tone';
import { useAccountExport } from '../hooks/useAccountExport';

export function ExportRow(): ReactNode {
  const { t } = useTranslation('profile');
  const spinnerColor = useToneColor('muted');
  const { startExport, isStarting } = useAccountExport();
  return (
    <Row
      icon={Download}
      title={t('download.all')}
      detail={t('download.allDetail')}
      trailing={isStarting && <ActivityIndicator color={spinnerColor} />}
      onPress={isStarting ? undefined : startExport}
    />
  );
}
