import type { ItemSummary, Match, ProfileItemKind, UserSummary } from '@/api/generated';

/** The books that go in one direction between the viewer and `user`. */
export interface MatchSide {
  label: string;
  item: ItemSummary;
  /** Includes `item`. */
  bookCount: number;
  user: UserSummary;
  /** The tab of the profile of `user` that lists these books. */
  profileTab: ProfileItemKind;
}

/** A one-way match has one side. A mutual match has two, and the viewer gets the first. */
export function listMatchSides(match: Match): MatchSide[] {
  const { user } = match;
  const sides: MatchSide[] = [];
  if (match.their_item) {
    sides.push({
      label: 'You get',
      item: match.their_item,
      bookCount: match.their_book_count,
      user,
      profileTab: 'offered',
    });
  }
  if (match.my_item) {
    sides.push({
      label: 'You give',
      item: match.my_item,
      bookCount: match.my_book_count,
      user,
      profileTab: 'wanted',
    });
  }
  return sides;
}
