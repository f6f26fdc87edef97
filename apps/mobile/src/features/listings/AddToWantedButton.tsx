import { useNavigation } from '@react-navigation/native';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';

import type { Book } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';
import { useOwnItem } from '@/features/library/useLibrary';
import { useSaveLibraryItem } from '@/features/library/useSaveLibraryItem';

export function AddToWantedButton({ book, style }: { book: Book } & Pick<ButtonProps, 'style'>) {
  const navigation = useNavigation();
  const wantedItem = useOwnItem(book, 'wanted');
  const saveItem = useSaveLibraryItem();

  if (wantedItem) {
    const openWantedItems = () =>
      navigation.navigate('Tabs', { screen: 'Library', params: { kind: 'wanted' } }, { pop: true });
    return (
      <Button
        label="In Wanted"
        icon={BookmarkCheck}
        variant="secondary"
        onPress={openWantedItems}
        style={style}
      />
    );
  }
  return (
    <Button
      label="Add to wanted"
      icon={BookmarkPlus}
      variant="secondary"
      isBusy={saveItem.isPending}
      onPress={() => saveItem.mutate({ kind: 'wanted', book })}
      style={style}
    />
  );
}
