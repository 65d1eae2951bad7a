import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useToasts } from '@/components/useToasts';
import { useWayfellow } from '@/stores/wayfellow.store';
import { useSendCode } from '../hooks/useSendCode';

/** A new code cancels the last one, which is usually still on its way. */
const RESEND_WAIT_MS = 30_000;

interface ResendButtonProps {
  contact: string;
  onSent(): void;
}

export function ResendButton({ contact, onSent }: ResendButtonProps): ReactNode {
  const { t } = useTranslation('onboarding');
  const { clock } = useWayfellow().device;
  const toast = useToasts();
  const sendCode = useSendCode();
  const [now, setNow] = useState(() => clock.now());
  const [sentAt, setSentAt] = useState(now);

  // It reads the clock, since timers stop while the user is away in their inbox.
  useEffect(() => {
    const ticker = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(ticker);
  }, [clock]);

  function resend(): void {
    sendCode.mutate(contact, {
      onSuccess() {
        setSentAt(now);
        toast.success(t('code.resent'));
        onSent();
      },
      onError: toast.failure,
    });
  }

  const seconds = Math.ceil((sentAt + RESEND_WAIT_MS - now) / 1000);
  if (seconds > 0) {
    return (
      <Text tone="muted" className="py-3 text-center tabular-nums">
        {t('code.resendIn', { seconds })}
      </Text>
    );
  }
  return (
    <Button label={t('code.resend')} variant="ghost" isBusy={sendCode.isPending} onPress={resend} />
  );
}
