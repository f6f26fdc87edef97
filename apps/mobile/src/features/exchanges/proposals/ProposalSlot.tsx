import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import type { ItemSummary } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCompactWindow } from '@/components/useCompactWindow';
import { BookCover } from '@/features/books/BookCover';
import { createStyles } from '@/theme/createStyles';
import { coverWidths, radii, spacing } from '@/theme/metrics';

interface ProposalSlotProps {
  label: string;
  item?: ItemSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function ProposalSlot({ label, item, isSelected, onPress }: ProposalSlotProps) {
  const styles = useStyles();
  // In a narrow window, a cover would leave the title too little room for a long word.
  const { isNarrow } = useCompactWindow();
  const cover = item ? (
    <BookCover book={item.book} width={coverWidths.thumbnail} />
  ) : (
    <View style={styles.emptyCover}>
      <Icon icon={Plus} size={16} color="textSecondary" />
    </View>
  );

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.slot, isSelected && styles.selectedSlot]}
    >
      {!isNarrow && cover}
      <View style={styles.text}>
        <Text variant="label" color={isSelected ? 'accentText' : 'textSecondary'} numberOfLines={1}>
          {label}
        </Text>
        <Text variant="control" color={item ? 'textPrimary' : 'textSecondary'} numberOfLines={2}>
          {item?.book.title ?? 'Choose a book'}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  slot: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    borderWidth: 1,
    borderRadius: radii.lg,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selectedSlot: { borderColor: colors.accent },
  emptyCover: {
    width: coverWidths.thumbnail,
    aspectRatio: 2 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    backgroundColor: colors.raised,
  },
  text: { flex: 1, gap: 2 },
}));
