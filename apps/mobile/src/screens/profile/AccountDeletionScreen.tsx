import { useMutation } from '@tanstack/react-query';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileDown from 'lucide-react-native/icons/file-down';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pause from 'lucide-react-native/icons/pause';
import UserX from 'lucide-react-native/icons/user-x';

import { getErrorText } from '@/api/errorText';
import { deleteAccount } from '@/api/generated';
import { clearSession } from '@/auth/session';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/confirmation';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { showToast } from '@/components/toast';
import type { RootScreenProps } from '@/navigation/types';

const CONSEQUENCES = [
  {
    icon: UserX,
    title: 'Your profile is erased',
    subtitle: 'Name, photo, location, email and phone',
  },
  {
    icon: LibraryBig,
    title: 'Your books and posts are erased',
    subtitle: 'Photos and rating comments too',
  },
  { icon: ArrowLeftRight, title: 'Open swaps are cancelled' },
  {
    icon: MessageCircle,
    title: 'Messages you sent stay',
    subtitle: 'Shown as from “Deleted reader”',
  },
];

export function AccountDeletionScreen({ navigation }: RootScreenProps<'AccountDeletion'>) {
  const deletionMutation = useMutation({
    mutationFn: async () => {
      await deleteAccount();
      await clearSession();
      showToast('Your account has been deleted');
    },
  });

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account for good?',
      message: "This can't be undone. You can join again later, starting from an empty shelf.",
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletionMutation.mutate();
    }
  };

  return (
    <ScreenLayout
      variant="pushed"
      title="Delete account"
      isScrollable
      footer={
        <>
          {deletionMutation.isError && (
            <Banner tone="danger" message={getErrorText(deletionMutation.error)} />
          )}
          <Button
            label="Delete my account"
            variant="danger"
            isBusy={deletionMutation.isPending}
            onPress={() => void confirmDeletion()}
          />
        </>
      }
    >
      <ListGroup title="What happens">
        {CONSEQUENCES.map((consequence) => (
          <ListRow key={consequence.title} {...consequence} />
        ))}
      </ListGroup>
      <ListGroup title="Before you go">
        <ListRow
          icon={FileDown}
          title="Export your books"
          onPress={() => navigation.navigate('ImportExport')}
        />
        <ListRow
          icon={Pause}
          title="Pause your listings instead"
          onPress={() => navigation.navigate('PrivacySettings')}
        />
      </ListGroup>
    </ScreenLayout>
  );
}
