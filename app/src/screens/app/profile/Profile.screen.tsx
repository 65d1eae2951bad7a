import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SignInAgainNotice } from '@/components/SignInAgainNotice';
import { TotalsOverview } from '@/components/TotalsOverview';
import { ScrollPage } from '@/layouts/ScrollPage';
import { useSessionTotals } from '@/stores/sessions.store';
import { AccountSettings } from './components/AccountSettings';
import { AppSettings } from './components/AppSettings';
import { HelpLinks } from './components/HelpLinks';
import { Identity } from './components/Identity';
import { PeopleLinks } from './components/PeopleLinks';
import { PersonalSettings } from './components/PersonalSettings';
import { RefusedChanges } from './components/RefusedChanges';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const totals = useSessionTotals(null);
  return (
    <ScrollPage>
      <Identity />
      <SignInAgainNotice />
      <Card title={t('allTime')}>
        <TotalsOverview totals={totals} />
      </Card>
      <RefusedChanges />
      <PersonalSettings />
      <AppSettings />
      <PeopleLinks />
      <HelpLinks />
      <AccountSettings />
    </ScrollPage>
  );
}
