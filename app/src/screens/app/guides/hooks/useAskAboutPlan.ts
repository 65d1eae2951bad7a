import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/Confirm';

/** Asks before a change that clears progress. */
export function useAskAboutPlan(): (change: 'stop' | 'switch' | 'repeat') => Promise<boolean> {
  const { t } = useTranslation('guides');
  const confirm = useConfirm();
  return (change) =>
    confirm({
      title: t(`plan.ask.${change}.title`),
      message: t(`plan.ask.${change}.message`),
      confirmLabel: t(`plan.ask.${change}.confirm`),
    });
}
