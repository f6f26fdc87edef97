import { create } from 'zustand';

export interface SessionState {
  isRestored: boolean;
  userId: string | null;
  /** True after the server ended the session, until the next sign-in. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  userId: null,
  hasExpired: false,
}));

export function getCurrentUserId(): string | null {
  return useSessionStore.getState().userId;
}

/** For signed-in screens, which are unmounted before the id changes. */
export function useCurrentUserId(): string {
  const userId = useSessionStore((session) => session.userId);
  if (userId === null) {
    throw new Error('useCurrentUserId requires a signed-in user');
  }
  return userId;
}
