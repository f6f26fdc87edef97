import { signOut } from '@/auth/session';
import { requestConfirmation } from '@/components/confirmation';
import { formatCount } from '@/lib/text';
import { countUnsentEntries } from '@/outbox/outboxes';

/** Asks first only when signing out would discard unsent writes. */
export async function signOutWithConfirmation(): Promise<void> {
  const unsentCount = countUnsentEntries();
  const isConfirmed =
    unsentCount === 0 ||
    (await requestConfirmation({
      title: `Sign out and lose ${formatCount(unsentCount, 'unsent change')}?`,
      message: "Messages and books that haven't been sent yet are removed from this phone.",
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    }));

  if (isConfirmed) {
    await signOut();
  }
}
