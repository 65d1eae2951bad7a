import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/useFormat';
import { useUser } from '@/stores/account.store';
import { challengeText, type ChallengeText } from '../challenge-text';

export function useChallengeText(): ChallengeText {
  const { t } = useTranslation('challenges');
  const format = useFormat();
  const { units } = useUser();
  return challengeText(t, format, units);
}
