import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { inviteCodeSchema } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import type { SheetProps } from '@/components/Sheet';
import { useAccount } from '@/stores/account.store';

const formSchema = z.object({ code: inviteCodeSchema });

export function EnterCodeSheet(sheet: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactNode {
  const { t } = useTranslation('invites');
  const navigation = useNavigation();
  const { invites } = useAccount();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });

  async function openInvite({ code }: { code: string }): Promise<void> {
    // A mistyped code is refused here, where it can still be corrected.
    await invites.preview(code);
    navigation.navigate('Join', { code });
  }

  return (
    <FormSheet
      {...sheet}
      title={t('enter.title')}
      form={form}
      submitLabel={t('enter.action')}
      onSubmit={openInvite}
    >
      <FormField
        control={form.control}
        name="code"
        label={t('enter.field')}
        hint={t('enter.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
    </FormSheet>
  );
}
