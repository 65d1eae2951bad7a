import { UNIT_SYSTEMS } from '@wayfellow/core';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useUser } from '@/stores/account.store';
import { THEMES, useThemeSetting } from '@/stores/theme.store';
import { ChoiceSetting } from './ChoiceSetting';
import { CuesSetting } from './CuesSetting';
import { SettingsGroup } from './SettingsGroup';

const THEME_ICONS = { system: Smartphone, dark: Moon, light: Sun };

export function AppSettings(): ReactNode {
  const { t } = useTranslation(['profile', 'onboarding']);
  const { profile } = useAccount();
  const user = useUser();
  const { theme, chooseTheme } = useThemeSetting();

  return (
    <SettingsGroup title={t('groups.app')}>
      <ChoiceSetting
        icon={Ruler}
        label={t('onboarding:about.units')}
        options={UNIT_SYSTEMS.map((value) => ({
          value,
          label: t(`onboarding:about.${value}.name`),
          detail: t(`onboarding:about.${value}.hint`),
        }))}
        value={user.units}
        onChange={(units) => profile.update({ units })}
      />
      <ChoiceSetting
        icon={SunMoon}
        label={t('theme.title')}
        options={THEMES.map((value) => ({
          value,
          label: t(`theme.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={theme}
        onChange={chooseTheme}
      />
      <CuesSetting />
    </SettingsGroup>
  );
}
