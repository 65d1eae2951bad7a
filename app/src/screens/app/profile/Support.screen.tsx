import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ScrollPage } from '@/layouts/ScrollPage';
import { MyReports } from './components/MyReports';
import { SupportSheet } from './Support.sheet';

export function SupportScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const [isWriting, setIsWriting] = useState(false);
  return (
    <ScrollPage
      footer={<Button label={t('support.write')} size="lg" onPress={() => setIsWriting(true)} />}
    >
      <OfflineNotice message={t('support.offline')} />
      <MyReports />
      <SupportSheet isOpen={isWriting} onClose={() => setIsWriting(false)} />
    </ScrollPage>
  );
}
