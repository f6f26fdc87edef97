import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { useCurrentUser } from '@/api/hooks/me';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

export function HomeActions() {
  const navigation = useNavigation();
  const me = useCurrentUser();

  return (
    <>
      <IconButton
        icon={Plus}
        label="Add a book"
        variant="accent"
        onPress={() => navigation.navigate('AddBook', {})}
      />
      <Touchable aria-label="Profile" onPress={() => navigation.navigate('Profile')}>
        <Avatar
          name={me.display_name}
          seed={me.id}
          imageUrl={me.photo_url}
          size={MIN_TARGET_SIZE}
        />
      </Touchable>
    </>
  );
}
