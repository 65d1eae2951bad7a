import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/DateField';
import type { TypedEvent } from '../event-form';

interface WindowFieldsProps {
  control: Control<TypedEvent>;
  canMoveStart: boolean;
}

export function WindowFields({ control, canMoveStart }: WindowFieldsProps): ReactNode {
  const { t } = useTranslation('events');
  const start = useController({ control, name: 'liveStart' });
  const end = useController({ control, name: 'liveEnd' });

  /** The end moves along, as it does in a calendar. */
  function moveStart(liveStart: Date): void {
    const lengthMs = end.field.value.getTime() - start.field.value.getTime();
    start.field.onChange(liveStart);
    end.field.onChange(lengthMs > 0 ? new Date(liveStart.getTime() + lengthMs) : end.field.value);
  }

  return (
    <>
      {canMoveStart && (
        <DateField
          label={t('form.liveStart')}
          mode="datetime"
          value={start.field.value}
          onChange={moveStart}
          error={start.fieldState.error?.message}
        />
      )}
      <DateField
        label={t('form.liveEnd')}
        mode="datetime"
        value={end.field.value}
        onChange={end.field.onChange}
        hint={t('form.windowHint')}
        error={end.fieldState.error?.message}
      />
    </>
  );
}
