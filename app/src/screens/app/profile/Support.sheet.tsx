import { zodResolver } from '@hookform/resolvers/zod';
import { reportTextSchema } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import type { SheetProps } from '@/components/Sheet';
import { useAccount, useUser } from '@/stores/account.store';

const supportFormSchema = z.object({ text: reportTextSchema });

export function SupportSheet(sheet: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const { t } = useTranslation('profile');
  const { reports } = useAccount();
  const { contact } = useUser();
  const form = useForm({ resolver: zodResolver(supportFormSchema), defaultValues: { text: '' } });
  return (
    <FormSheet
      {...sheet}
      title={t('support.write')}
      description={t('support.about', { contact })}
      form={form}
      submitLabel={t('support.send')}
      onSubmit={({ text }) => reports.file({ targetType: 'other', text })}
    >
      <FormField
        control={form.control}
        name="text"
        label={t('support.label')}
        hint={t('support.hint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
