import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Handshake from 'lucide-react-native/icons/handshake';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';

import type { LibraryItemKind } from '@/api/generated';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { isStoredBook } from '@/features/books/bookChoice';

import { confirmItemDeletion } from '../confirmItemDeletion';
import { hasPrivateDetails, type LocalItem } from '../localItems';
import { useSaveLibraryItem } from '../useSaveLibraryItem';

interface Move {
  kind: LibraryItemKind;
  label: string;
  icon: LucideIcon;
}

const START_READING: Move = { kind: 'reading', label: 'Start reading', icon: BookOpen };
const FINISH: Move = { kind: 'read', label: 'Mark as read', icon: BookCheck };
const OFFER: Move = { kind: 'offered', label: 'Offer it', icon: Handshake };

const MOVES_BY_KIND: Record<LibraryItemKind, Move[]> = {
  offered: [START_READING, FINISH],
  wanted: [START_READING, FINISH],
  reading: [FINISH, OFFER],
  read: [OFFER, START_READING],
};

interface ItemMenuProps {
  /** Null closes the menu. */
  item: LocalItem | null;
  onClose: () => void;
}

export function ItemMenu({ item, onClose }: ItemMenuProps) {
  const navigation = useNavigation();
  const saveItem = useSaveLibraryItem();

  const moveItem = (movedItem: LocalItem, kind: LibraryItemKind) => {
    const { id, book, note } = movedItem;
    if (kind === 'offered' && hasPrivateDetails(movedItem)) {
      // A private note or photo is about to become public, so the user sees it first.
      navigation.navigate('AddBook', { itemId: id, kind });
    } else {
      saveItem.mutate({ id, book, note, kind });
    }
  };

  const buildActions = (menuItem: LocalItem): SheetAction[] => {
    const { id, book, kind, status } = menuItem;
    const moves = status === 'reserved' ? [] : MOVES_BY_KIND[kind];
    const actions: SheetAction[] = moves.map((move) => ({
      ...move,
      onPress: () => moveItem(menuItem, move.kind),
    }));
    if (kind === 'wanted') {
      actions.push({
        label: 'Find it nearby',
        icon: Search,
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Search', params: { query: book.title } }),
      });
    }
    if (isStoredBook(book)) {
      actions.push({
        label: 'Open discussion',
        icon: MessagesSquare,
        onPress: () => navigation.navigate('BookThread', { bookId: book.id }),
      });
    }
    return [
      ...actions,
      {
        label: 'Edit',
        icon: Pencil,
        onPress: () => navigation.navigate('AddBook', { itemId: id }),
      },
      {
        label: 'Delete',
        icon: Trash,
        isDestructive: true,
        onPress: () => void confirmItemDeletion(menuItem),
      },
    ];
  };

  return (
    <ActionSheet
      isOpen={item !== null}
      onClose={onClose}
      title={item?.book.title ?? ''}
      actions={item ? buildActions(item) : []}
    />
  );
}
