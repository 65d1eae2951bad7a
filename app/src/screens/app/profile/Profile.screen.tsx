import type { ReactNode } from 'react';
import { SignInAgainNotice } from '@/components/SignInAgainNotice';
import { ScrollPage } from '@/layouts/ScrollPage';
import { TotalsCard } from '../history/components/TotalsCard';
import { AccountSettings } from './components/AccountSettings';
import { AppSettings } from './components/AppSettings';
import { HelpLinks } from './components/HelpLinks';
import { Identity } from './components/Identity';
import { PeopleLinks } from './components/PeopleLinks';
import { PersonalSettings } from './components/PersonalSettings';
import { RefusedChanges } from './components/RefusedChanges';

export function ProfileScreen(): ReactNode {
  return (
    <ScrollPage>
      <Identity />
      <SignInAgainNotice />
      <TotalsCard type={null} />
      <RefusedChanges />
      <PersonalSettings />
      <AppSettings />
      <PeopleLinks />
      <HelpLinks />
      <AccountSettings />
    </ScrollPage>
  );
}
