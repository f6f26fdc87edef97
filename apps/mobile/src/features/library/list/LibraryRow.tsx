import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SwipeableRow } from '@/components/SwipeableRow';
import { Text } from '@/components/Text';
import { BookRow } from '@/features/books/BookRow';
import { formatAuthors } from '@/features/books/bookText';
import { CONDITION_LABELS, STATUS_LABELS } from '@/features/books/labels';
import { formatNumber } from '@/lib/text';
import { spacing } from '@/theme/metrics';

import { confirmItemDeletion } from '../confirmItemDeletion';
import { FailedWriteNotice } from '../FailedWriteNotice';
import { isBeingDeleted, isPending, type LocalItem } from '../localItems';
import { ItemBadges } from './ItemBadges';

interface LibraryRowProps {
  item: LocalItem;
  onEdit: (item: LocalItem) => void;
  onOpenMenu: (item: LocalItem) => void;
}

function formatWantCount({ kind, status, want_count: count }: LocalItem): string | null {
  if (count === 0 || kind !== 'offered' || status !== 'available') {
    return null;
  }
  return `${formatNumber(count)} ${count === 1 ? 'wants' : 'want'} it`;
}

function describeItem(item: LocalItem): string {
  const details = [
    item.book.title,
    formatAuthors(item.book),
    item.condition && CONDITION_LABELS[item.condition],
    item.kind === 'offered' && STATUS_LABELS[item.status],
    item.mode === 'give' && 'Gift',
    formatWantCount(item),
    isPending(item) && 'pending',
  ];
  return details.filter(Boolean).join(', ');
}

export const LibraryRow = memo(function LibraryRow({ item, onEdit, onOpenMenu }: LibraryRowProps) {
  const wantCountText = formatWantCount(item);
  const content = (
    <BookRow
      book={item.book}
      annotation={
        wantCountText && (
          <Text variant="caption" color="accentText">
            {wantCountText}
          </Text>
        )
      }
    >
      <ItemBadges item={item} />
    </BookRow>
  );

  if (isBeingDeleted(item)) {
    return <View style={styles.gutter}>{content}</View>;
  }

  return (
    <>
      <SwipeableRow
        // Without a key, FlashList would recycle an open row onto another item.
        key={item.id}
        label={describeItem(item)}
        onPress={() => onEdit(item)}
        onLongPress={() => onOpenMenu(item)}
        actions={[
          { label: 'Edit', icon: Pencil, onPress: () => onEdit(item) },
          {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: () => void confirmItemDeletion(item),
          },
        ]}
        trailing={
          <IconButton
            icon={Ellipsis}
            label={`Options for ${item.book.title}`}
            variant="plain"
            color="textSecondary"
            onPress={() => onOpenMenu(item)}
          />
        }
      >
        {content}
      </SwipeableRow>
      <View style={styles.gutter}>
        <FailedWriteNotice item={item} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
});
