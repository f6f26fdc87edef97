import { OfflineState } from '@/components/OfflineState';

export function SearchOfflineState() {
  return <OfflineState message="Search needs a connection. Your library and chats still work." />;
}
