import type { Group } from '@wayfellow/server/schemas/group.schema';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ReportSheet, type ReportTarget } from '@/components/ReportSheet';
import { HeaderActions } from '@/layouts/HeaderActions';

/** It goes in the header of a group that I see from outside. */
export function ReportGroupButton({ group: { id, name } }: { group: Group }): ReactNode {
  const { t } = useTranslation('moderation');
  const [reported, setReported] = useState<ReportTarget | null>(null);
  return (
    <>
      <HeaderActions>
        <IconButton
          icon={Flag}
          label={t('report.group')}
          onPress={() => setReported({ type: 'group', id, name })}
        />
      </HeaderActions>
      <ReportSheet target={reported} onClose={() => setReported(null)} />
    </>
  );
}
