import { useMe } from '@/api/hooks/me';
import { Button } from '@/components/Button';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryStateView } from '@/components/QueryStateView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { signOutWithConfirmation } from '@/features/profile/signOutWithConfirmation';

/** Shown when the phone has a session but no stored profile, as after the cache is dropped. */
export function AccountLoadingScreen() {
  const meQuery = useMe();

  return (
    <ScreenLayout
      title="Shelfhop"
      isScrollable
      footer={
        <Button label="Sign out" variant="ghost" onPress={() => void signOutWithConfirmation()} />
      }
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
