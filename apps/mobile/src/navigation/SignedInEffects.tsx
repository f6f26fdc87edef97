import { useLibrarySync } from '@/api/hooks/library';
import { useChatSync } from '@/features/chat/useChatSync';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { usePushNotifications } from '@/push/usePushNotifications';

/** App-wide hooks and sheets that exist only while a user is signed in. */
export function SignedInEffects() {
  useLibrarySync();
  usePushNotifications();
  useChatSync();
  return <ReportSheet />;
}
