import { ApiError } from '@/services/api/api-error';

/** Why an invite will never work, or null where another try might. */
export function deadInviteReason(error: unknown): 'expired' | 'unknown' | null {
  if (!(error instanceof ApiError)) return null;
  if (error.code === 'invite_expired') return 'expired';
  return error.status === 404 ? 'unknown' : null;
}
