import { useNavigation } from '@react-navigation/native';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useWindowDimensions } from 'react-native';

import type { Book } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';
import { useOwnItem } from '@/features/library/useLibrary';
import { useSaveLibraryItem } from '@/features/library/useSaveLibraryItem';

// The button takes half of the footer. In a narrower window an icon would wrap its label.
const MIN_WINDOW_WIDTH_WITH_ICON = 390;

export function AddToWantedButton({ book, style }: { book: Book } & Pick<ButtonProps, 'style'>) {
  const navigation = useNavigation();
  const wantedItem = useOwnItem(book, 'wanted');
  const saveItem = useSaveLibraryItem();
  const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_WITH_ICON;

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
      icon={hasIcon ? BookmarkPlus : undefined}
      variant="secondary"
      isBusy={saveItem.isPending}
      onPress={() => saveItem.mutate({ kind: 'wanted', book })}
      style={style}
    />
  );
}
