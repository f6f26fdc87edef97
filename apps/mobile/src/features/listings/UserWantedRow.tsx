import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { ItemSummary } from '@/api/generated';
import { Button } from '@/components/Button';
import { BookRow } from '@/features/books/BookRow';

interface UserWantedRowProps {
  item: ItemSummary;
  userId: string;
  /** The viewer's available copy of this book. */
  ownOfferId: string | undefined;
}

export const UserWantedRow = memo(function UserWantedRow({
  item: { book },
  userId,
  ownOfferId,
}: UserWantedRowProps) {
  const navigation = useNavigation();

  if (ownOfferId === undefined) {
    return (
      <BookRow book={book} onPress={() => navigation.navigate('BookThread', { bookId: book.id })} />
    );
  }
  const offerButton = (
    <Button
      label="Offer yours"
      accessibilityLabel={`Offer yours: ${book.title}`}
      size="small"
      variant="secondary"
      onPress={() => navigation.navigate('Chat', { userId, proposal: { ownItemId: ownOfferId } })}
    />
  );
  return <BookRow book={book} trailing={offerButton} />;
});
