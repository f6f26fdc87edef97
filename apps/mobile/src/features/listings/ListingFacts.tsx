import type { ListingDetail } from '@/api/generated';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { CONDITION_DESCRIPTIONS, CONDITION_LABELS, GENRE_LABELS } from '@/features/books/labels';
import { formatDate } from '@/lib/dates';
import { formatList } from '@/lib/text';

export function ListingFacts({ detail }: { detail: ListingDetail }) {
  const { book, condition } = detail.listing;

  return (
    <ListGroup title="About this copy">
      {condition && (
        <ListRow
          title="Condition"
          subtitle={CONDITION_DESCRIPTIONS[condition]}
          value={CONDITION_LABELS[condition]}
        />
      )}
      {book.genres.length > 1 && (
        <ListRow
          title="Genres"
          subtitle={formatList(book.genres.map((genre) => GENRE_LABELS[genre]))}
        />
      )}
      {book.isbn13 !== null && <ListRow title="ISBN" value={book.isbn13} />}
      <ListRow title="Added" value={formatDate(detail.created_at)} />
    </ListGroup>
  );
}
