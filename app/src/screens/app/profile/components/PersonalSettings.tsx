import { displayNameSchema } from '@wayfellow/core';
import Footprints from 'lucide-react-native/icons/footprints';
import User from 'lucide-react-native/icons/user';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/useFormat';
import { useAccount, useUser } from '@/stores/account.store';
import { typedStepGoalSchema, typedWeightSchema, weightAsTyped } from '../typed-settings';
import { SettingsGroup } from './SettingsGroup';
import { TypedSetting } from './TypedSetting';

export function PersonalSettings(): ReactNode {
  const { t } = useTranslation(['profile', 'onboarding']);
  const { profile } = useAccount();
  const { units, ...user } = useUser();
  const format = useFormat();
  const name = user.displayName ?? '';
  const weight = user.weightKg === null ? '' : weightAsTyped(units, user.weightKg);

  return (
    <SettingsGroup title={t('groups.you')}>
      <TypedSetting
        icon={User}
        title={t('name.title')}
        detail={name}
        label={t('onboarding:about.name')}
        hint={t('onboarding:about.nameHint')}
        initialValue={name}
        schema={displayNameSchema}
        onSave={(displayName) => profile.update({ displayName })}
      />
      <TypedSetting
        icon={Weight}
        title={t('weight.title')}
        value={weight ? t(`weight.${units}`, { value: weight }) : t('weight.unset')}
        label={t(`onboarding:about.${units}.weight`)}
        hint={t('onboarding:about.weightHint')}
        inputMode="decimal"
        initialValue={weight}
        schema={typedWeightSchema(units)}
        onSave={(weightKg) => profile.update({ weightKg })}
      />
      <TypedSetting
        icon={Footprints}
        title={t('stepGoal.title')}
        label={t('stepGoal.label')}
        hint={t('stepGoal.hint')}
        inputMode="numeric"
        value={format.count(user.stepGoal)}
        initialValue={String(user.stepGoal)}
        schema={typedStepGoalSchema}
        onSave={(stepGoal) => profile.update({ stepGoal })}
      />
    </SettingsGroup>
  );
}
