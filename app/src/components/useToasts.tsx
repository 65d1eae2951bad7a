import { useToast } from 'heroui-native/toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { describeFailure } from '@/lib/describe-failure';
import { Icon } from './Icon';

interface Toasts {
  success(text: string): void;
  failure(error: unknown): void;
}

export function useToasts(): Toasts {
  const { toast } = useToast();
  return useMemo(
    () => ({
      success: (text) =>
        toast.show({ label: text, icon: <Icon icon={CircleCheck} size={24} tone="success" /> }),
      failure: (error) =>
        toast.show({
          label: describeFailure(error),
          icon: <Icon icon={CircleAlert} size={24} tone="danger" />,
        }),
    }),
    [toast],
  );
}
