import { useToasts } from '@/components/useToasts';

/** Runs what a press asks for, and says so if it fails, as any write does on a full disk. */
export function useAttempt(): (action: () => unknown) => Promise<void> {
  const toast = useToasts();
  return async (action) => {
    try {
      await action();
    } catch (error) {
      toast.failure(error);
    }
  };
}
