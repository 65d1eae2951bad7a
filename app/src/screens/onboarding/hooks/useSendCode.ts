import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useWayfellow } from '@/stores/wayfellow.store';

export function useSendCode(): UseMutationResult<void, Error, string> {
  const { auth } = useWayfellow();
  return useMutation({ mutationFn: (contact: string) => auth.requestCode(contact) });
}
