import { useNavigation } from '@react-navigation/native';

import type { ItemSummary } from '@/api/generated';
import { Touchable } from '@/components/Touchable';
import { BookCover } from '@/features/books/BookCover';

interface MatchCoverProps {
  item: ItemSummary;
  width: number;
}

export function MatchCover({ item, width }: MatchCoverProps) {
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={`Open ${item.book.title}`}
      onPress={() => navigation.navigate('ListingDetail', { itemId: item.id })}
    >
      <BookCover book={item.book} width={width} />
    </Touchable>
  );
}
