import { useMe } from '@/api/hooks/me';
import { signOut } from '@/auth/session';
import { Button } from '@/components/Button';
import { QueryStateView } from '@/components/QueryStateView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ListSkeleton } from '@/components/ListSkeleton';

/** Shown when the phone has a session but no stored profile, as after a change of storage format. */
export function AccountLoadingScreen() {
  const meQuery = useMe();

  return (
    <ScreenLayout
      title="Shelfhop"
      isScrollable
      footer={<Button label="Sign out" variant="ghost" onPress={() => void signOut()} />}
    >
      <QueryStateView
        query={meQuery}
        loadingView={<ListSkeleton />}
        offlineMessage="Connect once to load your account on this phone."
      >
        {() => null}
      </QueryStateView>
    </ScreenLayout>
  );
}
