import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';

/** Staff can take down one guide, or a whole shelf of them. */
export function NoGuide({ reason }: { reason: 'gone' | 'empty' }): ReactNode {
  const { t } = useTranslation('guides');
  return (
    <EmptyState
      icon={BookOpen}
      tone="muted"
      title={t(`${reason}.title`)}
      message={t(`${reason}.message`)}
    />
  );
}
