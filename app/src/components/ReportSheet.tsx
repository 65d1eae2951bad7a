import { zodResolver } from '@hookform/resolvers/zod';
import { reportTextSchema, type ReportTargetType } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount } from '@/stores/account.store';
import { useIsOnline } from '@/stores/device.store';
import { FormField } from './FormField';
import { FormSheet } from './FormSheet';
import { useToasts } from './useToasts';

const reportFormSchema = z.object({ text: reportTextSchema });

export interface ReportTarget {
  type: Exclude<ReportTargetType, 'other'>;
  id: string;
  /** Of the user, the group or the message's author. */
  name: string;
}

interface ReportSheetProps {
  /** The sheet is open while there is one. */
  target: ReportTarget | null;
  onClose(): void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { reports } = useAccount();
  const isOnline = useIsOnline();
  const toast = useToasts();
  const form = useForm({ resolver: zodResolver(reportFormSchema), defaultValues: { text: '' } });
  if (!target) return null;

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={t(`report.title.${target.type}`, { name: target.name })}
      description={t(`report.about.${target.type}`, { name: target.name })}
      form={form}
      submitLabel={t('report.send')}
      onSubmit={({ text }) => {
        reports.file({ targetType: target.type, targetId: target.id, text });
        toast.success(t(isOnline ? 'report.thanks' : 'report.queued'));
      }}
    >
      <FormField control={form.control} name="text" label={t('report.label')} multiline autoFocus />
    </FormSheet>
  );
}
