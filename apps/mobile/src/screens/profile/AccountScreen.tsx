import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';

import { useCurrentUser } from '@/api/hooks/me';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenLayout } from '@/components/ScreenLayout';
import { signOutWithConfirmation } from '@/features/profile/signOutWithConfirmation';
import { useStartEmailVerification } from '@/features/profile/useStartEmailVerification';
import { formatMonth } from '@/lib/dates';
import type { RootScreenProps } from '@/navigation/types';

export function AccountScreen({ navigation }: RootScreenProps<'Account'>) {
  const me = useCurrentUser();
  const startEmailVerification = useStartEmailVerification();
  const signOutMutation = useMutation({ mutationFn: signOutWithConfirmation });

  return (
    <ScreenLayout
      variant="pushed"
      title="Account"
      isScrollable
      footer={
        <Button
          label="Sign out"
          icon={LogOut}
          variant="secondary"
          isBusy={signOutMutation.isPending}
          onPress={() => signOutMutation.mutate()}
        />
      }
    >
      <ListGroup
        title="How you sign in"
        footnote={`On Shelfhop since ${formatMonth(me.created_at)}.`}
      >
        {me.phone !== null && <ListRow icon={Smartphone} title="Phone" subtitle={me.phone} />}
        {me.email !== null && (
          <ListRow
            icon={Mail}
            title="Email"
            subtitle={me.email}
            trailing={me.is_email_verified && <Badge label="Verified" tone="success" />}
          />
        )}
        {me.email !== null && !me.is_email_verified && (
          <ListRow icon={MailCheck} title="Verify your email" onPress={startEmailVerification} />
        )}
        {me.email !== null && (
          <ListRow
            icon={KeyRound}
            title="Change password"
            onPress={() => navigation.navigate('PasswordChange')}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Trash}
          title="Delete account"
          isDestructive
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </ListGroup>
    </ScreenLayout>
  );
}
