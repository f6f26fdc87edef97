import { useCurrentUser } from '@/api/hooks/me';

export function useDefaultLanguage(): string {
  return useCurrentUser().languages[0] ?? '';
}
